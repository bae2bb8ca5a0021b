import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Language, type TaskTemplateRead } from "@/api/generated/api.schemas";
import { NoDepartmentsState } from "@/components/directory/no-departments-state";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { FilterBar, SelectPill } from "@/components/ui/filter-pill";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useTemplateTexts } from "@/hooks/checks/use-template-texts";
import { buildNameOptions } from "@/hooks/directory/use-options";
import { PRESET_NAMES } from "@/lib/checks/presets";
import { compareNames, joinDetails } from "@/lib/text";
import { getTemplatesQuery } from "@/offline/checks/check-queries";
import { useDirectory } from "@/providers/directory-provider";

const PRESET_STYLES = {
  crashCart: { icon: "medicalDevice", tone: "danger" },
  medicineFridge: { icon: "hvac", tone: "info" },
  startOfShift: { icon: "sun", tone: "warning" },
} as const;

function TemplateRow({ template }: { template: TaskTemplateRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { schedule, audience } = useTemplateTexts(template);
  return (
    <ListRow
      icon={template.isPaused ? "pause" : "repeat"}
      tone={template.isPaused ? "neutral" : "lime"}
      title={template.title}
      description={joinDetails(schedule, !!(template.assigneeId ?? template.teamId) && audience)}
      chips={template.isPaused ? <Chip label={t("checks.paused")} tone="warning" /> : undefined}
      onPress={() => navigation.navigate("TaskTemplate", { templateId: template.id })}
    />
  );
}

interface PresetListProps {
  departmentId: string;
  templates: TaskTemplateRead[];
}

/** The presets that the department does not have yet, in either language. */
function PresetList({ departmentId, templates }: PresetListProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const titles = new Set(templates.map(({ title }) => title));
  const presets = PRESET_NAMES.filter(
    (preset) =>
      !Object.values(Language).some((lng) =>
        titles.has(t(`checks.presets.${preset}.title`, { lng })),
      ),
  );

  if (presets.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("checks.presetsTitle")} />
      <Card isPadded={false}>
        {presets.map((preset) => (
          <ListRow
            key={preset}
            {...PRESET_STYLES[preset]}
            title={t(`checks.presets.${preset}.title`)}
            description={t(`checks.presets.${preset}.summary`)}
            onPress={() => navigation.navigate("NewTaskTemplate", { departmentId, preset })}
          />
        ))}
      </Card>
    </>
  );
}

function DepartmentTemplates({ departmentId }: { departmentId: string }): ReactElement {
  const { t } = useTranslation();
  const canManage = useDirectory().isManagerOf(departmentId);
  const query = useQuery({ ...getTemplatesQuery(departmentId), staleTime: 0 });
  const sortTemplates = (templates: TaskTemplateRead[]): TaskTemplateRead[] =>
    [...templates].sort(
      (first, second) =>
        Number(first.isPaused) - Number(second.isPaused) || compareNames(first.title, second.title),
    );
  const emptyState = canManage ? (
    <Text color="content-secondary">{t("checks.emptyMessage")}</Text>
  ) : (
    <EmptyState
      icon="repeat"
      title={t("checks.emptyReaderTitle")}
      message={t("checks.emptyReaderMessage")}
    />
  );

  return (
    <ScrollContent onRefresh={query.refetch}>
      <QueryState query={query}>
        {(templates) => (
          <>
            {!canManage && templates.length > 0 && (
              <Text color="content-secondary">{t("checks.logHint")}</Text>
            )}
            {templates.length === 0 ? (
              emptyState
            ) : (
              <Card isPadded={false}>
                {sortTemplates(templates).map((template) => (
                  <TemplateRow key={template.id} template={template} />
                ))}
              </Card>
            )}
            {canManage && <PresetList departmentId={departmentId} templates={templates} />}
          </>
        )}
      </QueryState>
    </ScrollContent>
  );
}

export function TemplateListScreen({
  route,
}: StaticScreenProps<{ departmentId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { visibleDepartments, managedDepartments, currentStaff, isAdmin, isManagerOf } =
    useDirectory();
  const departmentId = (
    visibleDepartments.find(({ id }) => id === route.params?.departmentId) ??
    managedDepartments.find(({ id }) => id === currentStaff.departmentId) ??
    managedDepartments[0] ??
    visibleDepartments[0]
  )?.id;

  if (!departmentId && !isAdmin) return <NoAccessScreen title={t("checks.title")} />;
  if (!departmentId)
    return (
      <Screen title={t("checks.title")}>
        <NoDepartmentsState />
      </Screen>
    );
  return (
    <Screen
      title={t("checks.title")}
      actions={
        isManagerOf(departmentId) && (
          <IconButton
            icon="add"
            variant="primary"
            label={t("checks.new")}
            onPress={() => navigation.navigate("NewTaskTemplate", { departmentId })}
          />
        )
      }
      toolbar={
        visibleDepartments.length > 1 && (
          <FilterBar>
            <SelectPill
              title={t("common.department")}
              options={buildNameOptions(visibleDepartments)}
              value={departmentId}
              onChange={(id) => navigation.dispatch(CommonActions.setParams({ departmentId: id }))}
            />
          </FilterBar>
        )
      }
    >
      <DepartmentTemplates departmentId={departmentId} />
    </Screen>
  );
}
