import { type ReactElement, useLayoutEffect } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastManager, { Toast } from "toastify-react-native";

import { convertToAppError, translateError } from "@/api/errors";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { MAX_FIXED_FONT_SCALE } from "@/constants/theme";
import { i18n } from "@/locales/i18n";

const TOAST_ICONS = { success: "check", info: "info", warning: "error", danger: "error" } as const;

export const NOTICE_DURATION_MS = 7000;

export interface Notice {
  message: string;
  title?: string;
  tone?: keyof typeof TOAST_ICONS;
  action?: { label: string; onPress: () => void };
}

/** Shows `notices` in one card, in place of what is showing. */
export function showToasts(notices: Notice[]): void {
  const visibilityTime = notices.some(({ tone }) => tone) ? NOTICE_DURATION_MS : 2500;
  Toast.show({ type: "default", props: { notices }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(notices.map(({ message }) => message).join(" "));
}

export function showToast(notice: Notice): void {
  showToasts([notice]);
}

export function hideToast(): void {
  Toast.hide();
}

/** Offers `onRetry` unless the server rejected the request itself. */
export function showErrorToast(cause: unknown, onRetry?: () => void): void {
  const error = convertToAppError(cause);
  const action =
    onRetry && !error.isRejection ? { label: i18n.t("common.retry"), onPress: onRetry } : undefined;
  showToast({ tone: "danger", message: translateError(error), action });
}

function NoticeRow({ message, title, tone = "success", action }: Notice): ReactElement {
  return (
    <View role="alert" className="flex-row flex-wrap items-center justify-end gap-2">
      <Pressable
        onPress={hideToast}
        className="min-w-52 flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <IconTile icon={TOAST_ICONS[tone]} tone={tone} size={36} />
        <View className="flex-1">
          {!!title && (
            <Text variant="label" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} numberOfLines={1}>
              {title}
            </Text>
          )}
          <Text variant={title ? "caption" : "label"} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {message}
          </Text>
        </View>
      </Pressable>
      {action && (
        <Button
          label={action.label}
          variant="secondary"
          size="small"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG = {
  default: ({ props }: { props: { notices: Notice[] } }) => (
    <View className="w-full max-w-content px-4">
      <View
        className="gap-3 rounded-card border border-outline bg-surface-raised p-3"
        style={{ boxShadow: "0 8px 24px rgba(0, 0, 0, 0.24)" }}
      >
        {props.notices.map((notice, index) => (
          <NoticeRow key={index} {...notice} />
        ))}
      </View>
    </View>
  ),
};
// Below the header, so that a toast never covers the back button.
const HEADER_HEIGHT = 68;

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // ToastManager does not clear its timer on unmount, and loses its ref before passive effects run.
  useLayoutEffect(() => hideToast, []);
  return (
    <ToastManager
      config={TOAST_CONFIG}
      useModal={false}
      showProgressBar={false}
      topOffset={insets.top + HEADER_HEIGHT}
    />
  );
}
