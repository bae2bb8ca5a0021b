import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SyncBanner } from "@/components/outbox/sync-banner";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { MAX_FIXED_FONT_SCALE } from "@/constants/theme";

interface ScreenFrameProps {
  header: ReactNode;
  /** Controls that stay under the header, such as a FilterBar. */
  toolbar?: ReactNode;
  /** A ScrollContent or a List, then an optional Footer. */
  children: ReactNode;
}

/** The safe area, the header and the offline banner of every signed-in screen. */
export function ScreenFrame({ header, toolbar, children }: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: insets.top }}>
      <View className="w-full max-w-content gap-3 self-center px-5 py-3">
        <View className="min-h-11 flex-row items-center gap-2.5">{header}</View>
        <SyncBanner />
        {toolbar}
      </View>
      {children}
    </View>
  );
}

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="back" label={t("common.back")} onPress={navigation.goBack} />;
}

export interface ScreenProps extends Omit<ScreenFrameProps, "header"> {
  title: string;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
}

/** A screen above the tabs: a back button and a centred title. */
export function Screen({ title, actions, ...frameProps }: ScreenProps): ReactElement {
  const header = (
    <>
      <BackButton />
      <Text
        role="heading"
        variant="section"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        numberOfLines={2}
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <View className="min-w-11 flex-row justify-end gap-2.5">{actions}</View>
    </>
  );
  return <ScreenFrame header={header} {...frameProps} />;
}

/** A tab's screen: a large title, with a line of text or a control under it. */
export function TabScreen({
  title,
  subtitle,
  actions,
  ...frameProps
}: ScreenProps & { subtitle?: ReactNode }): ReactElement {
  const header = (
    <>
      <View className="min-h-[50px] flex-1 justify-center">
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </Text>
        {typeof subtitle === "string" ? (
          <Text
            variant="caption"
            color="content-secondary"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            numberOfLines={2}
          >
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {actions}
    </>
  );
  return <ScreenFrame header={header} {...frameProps} />;
}

/** The bar of main actions at the bottom of a screen. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-t border-outline bg-surface-raised"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className="w-full max-w-content flex-row flex-wrap gap-2.5 self-center px-5 py-3">
        {children}
      </View>
    </View>
  );
}
