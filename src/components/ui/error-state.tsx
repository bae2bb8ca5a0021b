import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { convertToAppError, translateError } from "@/api/errors";
import { EmptyState, NoAccessState, NotFoundState } from "@/components/ui/empty-state";

export function ErrorState({
  error: cause,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const error = convertToAppError(cause);
  const action = { label: t("common.retry"), icon: "retry", onPress: onRetry } as const;

  if (error.code === "forbidden") return <NoAccessState />;
  // A read is invalid only if its link holds a malformed id.
  if (error.code === "not_found" || error.code === "invalid_input") return <NotFoundState />;
  if (error.code === "offline") {
    return (
      <EmptyState
        icon="offline"
        tone="warning"
        title={t("common.states.needsConnection")}
        message={t("common.states.needsConnectionMessage")}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="error"
      tone="danger"
      title={t("common.states.loadFailed")}
      message={translateError(error)}
      action={action}
    />
  );
}
