import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TAB_BAR_HEIGHT } from "@/constants/theme";
import { useUnreadMessageCount } from "@/hooks/chat/use-conversations";
import { TabBarBackdrop } from "@/navigation/tab-bar-backdrop";

const BACKDROP_OVERHANG = 16;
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
  unreadCount: number;
  onPress: () => void;
}

function TabButton({ name, isSelected, unreadCount, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      aria-valuetext={unreadCount > 0 ? t("chat.unreadCount", { count: unreadCount }) : undefined}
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
        <Badge count={unreadCount} placement="corner" />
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
  const bottom = Math.max(useSafeAreaInsets().bottom, 12);
  const unreadMessageCount = useUnreadMessageCount();
  return (
    <>
      <TabBarBackdrop height={bottom + TAB_BAR_HEIGHT + BACKDROP_OVERHANG} />
      <View className="absolute w-full max-w-[480px] self-center px-4" style={{ bottom }}>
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
              unreadCount={route.name === "Chat" ? unreadMessageCount : 0}
              onPress={() => navigation.navigate(route.name, route.params)}
            />
          ))}
        </View>
      </View>
    </>
  );
}
