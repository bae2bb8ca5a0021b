import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { ScanButton } from "@/components/assets/scan-button";
import { LockButton } from "@/components/auth/lock-button";
import { NotificationBell } from "@/components/notifications/notification-bell";
import { Avatar } from "@/components/ui/avatar";
import { Logo } from "@/components/ui/logo";
import { useHasAssets } from "@/hooks/assets/use-asset-labels";
import { useDirectory } from "@/providers/directory-provider";

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const staffId = useDirectory().currentStaff.id;
  const hasAssets = useHasAssets();

  return (
    <>
      <Pressable
        role="button"
        aria-label={t("home.profile")}
        onPress={() => navigation.navigate("StaffProfile", { staffId })}
        className="active:opacity-70"
      >
        <Avatar staffId={staffId} size={44} />
      </Pressable>
      {/* Also without the button it is as wide as the lock, so that the logo stays centred. */}
      <View className="w-11">{hasAssets && <ScanButton />}</View>
      <View aria-hidden className="flex-1 items-center">
        <Logo />
      </View>
      <LockButton />
      <NotificationBell />
    </>
  );
}
