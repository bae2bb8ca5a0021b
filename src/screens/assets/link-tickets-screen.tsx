import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { CheckMark } from "@/components/ui/check-mark";
import { NoMatchesState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { ListRow } from "@/components/ui/list-row";
import { QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { useAssetLabel } from "@/hooks/assets/use-asset-labels";
import { useTicketActions } from "@/hooks/maintenance/use-ticket-actions";
import { useTicketList } from "@/hooks/maintenance/use-ticket-list";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import type { AssetLabel } from "@/lib/assets/asset-rules";
import { canLinkAsset, type Ticket } from "@/lib/maintenance/ticket-rules";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

function TicketOption({ ticket, assetId }: { ticket: Ticket; assetId: string }): ReactElement {
  const { formatDateTime } = useFormatters();
  const now = useNow();
  const { linkAsset } = useTicketActions(ticket);
  const department = useDirectory().getDepartment(ticket.departmentId);
  const isLinked = ticket.assetId === assetId;

  return (
    <Card isPadded={false}>
      <ListRow
        role="checkbox"
        aria-checked={isLinked}
        title={ticket.asset}
        description={joinDetails(
          ticket.number !== null && `#${ticket.number}`,
          department?.name,
          formatDateTime(ticket.reportedAt, now),
          ticket.description.slice(0, 80),
        )}
        trailing={<CheckMark isChecked={isLinked} />}
        onPress={() => linkAsset(isLinked ? null : assetId)}
      />
    </Card>
  );
}

function TicketOptions({ asset }: { asset: AssetLabel }): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();
  const [search, setSearch] = useState(asset.name);
  const tickets = useTicketList({ status: "all" }, search);
  const data = tickets.data?.filter(
    (ticket) => canLinkAsset(ticket, directory) && [null, asset.id].includes(ticket.assetId),
  );

  return (
    <Screen
      title={t("assets.link.title")}
      toolbar={
        <SearchField
          value={search}
          onChange={setSearch}
          placeholder={t("maintenance.searchPlaceholder")}
        />
      }
    >
      <List
        query={{ ...tickets, data }}
        gap={8}
        header={
          <Text variant="caption" color="content-secondary">
            {t("assets.link.hint", { name: asset.name })}
          </Text>
        }
        renderItem={(ticket) => <TicketOption ticket={ticket} assetId={asset.id} />}
        estimatedItemSize={84}
        emptyState={<NoMatchesState />}
      />
    </Screen>
  );
}

/** Adds tickets that name the asset in free text to its history. */
export function LinkTicketsScreen({ route }: StaticScreenProps<{ assetId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useAssetLabel(route.params.assetId);
  return (
    <QueryScreen title={t("assets.link.title")} query={query}>
      {(asset) => <TicketOptions asset={asset} />}
    </QueryScreen>
  );
}
