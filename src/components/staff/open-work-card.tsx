import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import type { OpenWorkRow } from "@/hooks/staff/use-open-work";

const MAX_ROW_COUNT = 5;

/** The first of `rows`, for a form that cannot hold a virtualised list. */
export function OpenWorkCard({ rows }: { rows: OpenWorkRow[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isPadded={false}>
      {rows.slice(0, MAX_ROW_COUNT).map(({ id, kind: _kind, ...row }) => (
        <ListRow key={id} {...row} />
      ))}
      {rows.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="content-secondary" className="px-4 pb-3">
          {t("vacancies.remainder", { count: rows.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </Card>
  );
}
