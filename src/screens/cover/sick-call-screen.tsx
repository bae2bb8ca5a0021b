import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { Fragment, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { OpenedCover } from "@/api/generated/api.schemas";
import { CoverCandidateList } from "@/components/cover/cover-candidate-list";
import { CoverRequestCard } from "@/components/cover/cover-request-card";
import { SickCallForm } from "@/components/cover/sick-call-form";
import { Banner } from "@/components/ui/banner";
import { NoAccessScreen, NotFoundScreen } from "@/components/ui/query-screen";
import { QueryState } from "@/components/ui/query-state";
import { Footer, Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SectionHeader } from "@/components/ui/section-header";
import { StepButton } from "@/components/ui/step-button";
import { useCoverRequests } from "@/hooks/cover/use-cover-requests";
import { useRefresh } from "@/hooks/use-refresh";
import { canRecordSickCall } from "@/lib/cover/cover-rules";
import { useDirectory } from "@/providers/directory-provider";

// Later shifts show their candidates once opened, which keeps a long leave to a few requests.
const MAX_CANDIDATE_LIST_COUNT = 3;

function OpenedRequests({ requestIds }: OpenedCover): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCoverRequests();
  const refreshCover = useRefresh("cover");

  return (
    <>
      <ScrollContent onRefresh={refreshCover}>
        <Banner
          tone="success"
          icon="checkCircle"
          message={t("cover.sick.recorded", { count: requestIds.length })}
        />
        <QueryState query={query}>
          {(requests) =>
            requests
              .filter(({ id }) => requestIds.includes(id))
              .map((request, index) => (
                <Fragment key={request.id}>
                  <CoverRequestCard request={request} />
                  {index < MAX_CANDIDATE_LIST_COUNT && (
                    <>
                      <SectionHeader title={t("cover.candidates.title")} />
                      <CoverCandidateList requestId={request.id} />
                    </>
                  )}
                </Fragment>
              ))
          }
        </QueryState>
      </ScrollContent>
      <Footer>
        <StepButton
          label={t("common.done")}
          variant="secondary"
          className="flex-1"
          onPress={navigation.goBack}
        />
      </Footer>
    </>
  );
}

export function SickCallScreen({ route }: StaticScreenProps<{ staffId: string }>): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();
  const [result, setResult] = useState<OpenedCover>();
  const staff = directory.getStaff(route.params.staffId);
  const title = t("cover.sick.title");

  if (!staff) return <NotFoundScreen />;
  if (!canRecordSickCall(staff.id, directory)) return <NoAccessScreen title={title} />;
  return (
    <Screen title={title}>
      {result ? (
        <OpenedRequests {...result} />
      ) : (
        <SickCallForm staffId={staff.id} onRecorded={setResult} />
      )}
    </Screen>
  );
}
