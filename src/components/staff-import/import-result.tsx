import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StaffImportResult } from "@/api/generated/api.schemas";
import { UnsentInvitesBanner } from "@/components/invites/invite-banners";
import { ImportCountsRow } from "@/components/spreadsheets/import-counts-row";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Footer } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";

interface ImportResultProps {
  result: StaffImportResult;
  onChooseFile: () => void;
}

export function ImportResult({ result, onChooseFile }: ImportResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createdCount, createdDepartmentCount, refusedCount: rejectedCount } = result;
  return (
    <>
      <ScrollContent>
        <EmptyState icon="checkCircle" tone="success" title={t("staffImport.done")} />
        <Card isPadded={false}>
          <ImportCountsRow counts={{ ...result, rejectedCount }} />
        </Card>
        {rejectedCount > 0 && (
          <Banner tone="warning" message={t("staffImport.correctRows")} onPress={onChooseFile} />
        )}
        {createdCount > 0 && <UnsentInvitesBanner showsCompletion />}
        {createdDepartmentCount > 0 && (
          <Banner
            icon="building"
            message={t("staffImport.departmentsCreated", { count: createdDepartmentCount })}
            onPress={() => navigation.navigate("Departments")}
          />
        )}
        {result.skippedCount > 0 && (
          <Banner
            tone="neutral"
            message={t("staffImport.skipped", { count: result.skippedCount })}
          />
        )}
      </ScrollContent>
      <Footer>
        <Button
          label={t("staffImport.showStaff")}
          icon="people"
          className="flex-1"
          onPress={() => navigation.dispatch(StackActions.popTo("StaffDirectory"))}
        />
      </Footer>
    </>
  );
}
