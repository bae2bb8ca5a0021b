import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AuthHero } from "@/components/auth/auth-hero";
import { Text } from "@/components/ui/text";

interface AuthLayoutProps {
  title: string;
  message: ReactNode;
  children?: ReactNode;
  /** The buttons, which stay above the keyboard. */
  footer: ReactNode;
}

/** A dark hero above a rounded sheet. The hero gives up its height first when space is short. */
export function AuthLayout({ title, message, children, footer }: AuthLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.round(contentHeight) > Math.round(viewportHeight);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <StatusBar style="light" />
      <View className="flex-1 bg-hero">
        <AuthHero />
        <View
          className="min-h-[58%] shrink rounded-t-sheet bg-surface-raised"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setContentHeight(height)}
            contentContainerClassName="w-full max-w-content gap-5 self-center px-6 pb-4 pt-8"
          >
            <View className="gap-2">
              <Text role="heading" variant="title">
                {title}
              </Text>
              <Text color="content-secondary">{message}</Text>
            </View>
            {children}
          </ScrollView>
          <View className={`h-px ${isScrollable ? "bg-outline" : "bg-transparent"}`} />
          <View className="w-full max-w-content gap-1 self-center px-6 pt-2">{footer}</View>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
