import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = "lime",
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-5 py-12">
      <IconTile icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="section" className="mt-3 text-center">
        {title}
      </Text>
      {!!message && (
        <Text color="content-secondary" className="max-w-80 text-center">
          {message}
        </Text>
      )}
      {action && <Button size="small" className="mt-3" {...action} />}
      {secondaryAction && <Button size="small" variant="plain" {...secondaryAction} />}
    </View>
  );
}

export function NoMatchesState({ onClear }: { onClear?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="searchOff"
      tone="neutral"
      title={t("common.states.noMatches")}
      message={t("common.states.noMatchesMessage")}
      action={
        onClear && { label: t("common.clearFilters"), variant: "secondary", onPress: onClear }
      }
    />
  );
}

export function NoAccessState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock"
      tone="neutral"
      title={t("common.states.noAccess")}
      message={t("common.states.noAccessMessage")}
    />
  );
}

export function NotFoundState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="searchOff"
      tone="neutral"
      title={t("common.states.notFound")}
      message={t("errors.not_found")}
    />
  );
}
