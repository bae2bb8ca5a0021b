import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { SectionHeader } from "@/components/ui/section-header";
import { useOpenDirectChat } from "@/hooks/chat/use-open-direct-chat";
import { useRefresh } from "@/hooks/use-refresh";
import { describeStaffPosition } from "@/lib/staff/staff-name";
import { matchesSearch } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export function NewChatScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const refetch = useRefresh("directory");
  const openDirectChat = useOpenDirectChat("replace");
  const [search, setSearch] = useState("");
  const colleagues = directory.activeStaff
    .filter(({ id }) => id !== directory.currentStaff.id)
    .map(({ id, fullName }) => ({
      id,
      fullName,
      description: describeStaffPosition(directory, id),
    }));
  const matches = colleagues.filter(({ fullName, description }) =>
    matchesSearch(search, fullName, description),
  );

  const header = (
    <>
      <Card isPadded={false}>
        <ListRow
          icon="people"
          tone="lime"
          title={t("chat.group.new")}
          onPress={() => navigation.dispatch(StackActions.replace("NewGroup"))}
        />
      </Card>
      <SectionHeader
        title={t("chat.colleagues")}
        detail={t("common.people", { count: colleagues.length })}
      />
    </>
  );

  return (
    <Screen
      title={t("chat.new")}
      toolbar={
        <SearchField value={search} onChange={setSearch} placeholder={t("chat.searchColleagues")} />
      }
    >
      <List
        query={{ data: matches, error: null, refetch }}
        renderItem={({ id, fullName, description }) => (
          <Card isPadded={false}>
            <ListRow
              leading={<Avatar staffId={id} />}
              title={fullName}
              description={description}
              onPress={() => openDirectChat.runAction(id)}
            />
          </Card>
        )}
        estimatedItemSize={64}
        gap={8}
        header={search || colleagues.length === 0 ? undefined : header}
        emptyState={
          search ? (
            <NoMatchesState onClear={() => setSearch("")} />
          ) : (
            <EmptyState
              icon="people"
              title={t("chat.noColleagues")}
              message={t("chat.noColleaguesHint")}
            />
          )
        }
      />
    </Screen>
  );
}
