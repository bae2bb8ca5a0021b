import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TAB_BAR_HEIGHT } from "@/constants/theme";

const TAB_ICONS = {
  Home: "home",
  Tasks: "tasks",
  Shifts: "calendar",
  Maintenance: "maintenance",
  Chat: "chat",
} as const;

type TabName = keyof typeof TAB_ICONS;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className="grow items-center justify-center gap-0.5 active:opacity-60"
    >
      <View
        className={`h-7 w-12 items-center justify-center rounded-full ${isSelected ? "bg-brand" : "bg-surface-raised"}`}
      >
        <Icon
          name={TAB_ICONS[name]}
          size={20}
          color={isSelected ? "on-brand" : "content-secondary"}
        />
      </View>
      <Text
        variant="tiny"
        color={isSelected ? "content" : "content-secondary"}
        maxFontSizeMultiplier={1.15}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="absolute w-full max-w-[480px] self-center px-4"
      style={{ bottom: Math.max(insets.bottom, 12) }}
    >
      <View
        role="tablist"
        className="flex-row rounded-full border border-outline bg-surface-raised px-2"
        style={{ height: TAB_BAR_HEIGHT, boxShadow: "0 6px 20px rgba(0, 0, 0, 0.1)" }}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        ))}
      </View>
    </View>
  );
}
