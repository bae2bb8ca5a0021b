import { Component, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { i18n } from "@/locales/i18n";

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 justify-center">
        <EmptyState
          icon="error"
          tone="danger"
          title={i18n.t("common.states.crashed")}
          message={i18n.t("common.states.crashedMessage")}
          action={{
            label: i18n.t("common.retry"),
            icon: "retry",
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </View>
    );
  }
}
