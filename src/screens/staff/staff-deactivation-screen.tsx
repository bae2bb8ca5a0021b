import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StaffRead } from "@/api/generated/api.schemas";
import { OpenWorkList } from "@/components/staff/open-work-list";
import { Button } from "@/components/ui/button";
import { NoAccessScreen, NotFoundScreen } from "@/components/ui/query-screen";
import { Footer, Screen } from "@/components/ui/screen";
import { useSetStaffActive } from "@/hooks/staff/use-staff-mutations";
import { isLastAdmin } from "@/lib/staff/staff-rules";
import { useDirectory } from "@/providers/directory-provider";
import { useConfirmation } from "@/providers/sheet-provider";

function DeactivationFooter({ staff }: { staff: StaffRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const requestConfirmation = useConfirmation();
  const setActive = useSetStaffActive(staff);
  const isSelf = staff.id === directory.currentStaff.id;

  async function deactivateAccount(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("staff.deactivation.confirmTitle", { name: staff.fullName }),
      message: t(isSelf ? "staff.deactivation.selfMessage" : "staff.deactivation.confirmMessage"),
      confirmLabel: t("staff.deactivation.confirm"),
      isDestructive: true,
    });
    // Deactivating oneself ends the session, which unmounts the navigator.
    if (isConfirmed && (await setActive.runAction(false)) && !isSelf) navigation.goBack();
  }

  return (
    <Footer>
      <Button
        label={t("staff.deactivation.title")}
        icon="personOff"
        variant="danger"
        className="flex-1"
        isDisabled={isLastAdmin(staff.id, directory)}
        isLoading={setActive.isRunning}
        onPress={deactivateAccount}
      />
    </Footer>
  );
}

/** Lists the work to reassign, before and after the account is deactivated. */
export function StaffDeactivationScreen({
  route,
}: StaticScreenProps<{ staffId: string }>): ReactElement {
  const { t } = useTranslation();
  const { getStaff, isAdmin } = useDirectory();
  const staff = getStaff(route.params.staffId);

  if (!isAdmin) return <NoAccessScreen title={t("staff.deactivation.title")} />;
  if (!staff) return <NotFoundScreen />;
  return (
    <Screen
      title={t(staff.isActive ? "staff.deactivation.title" : "staff.deactivation.inactiveTitle")}
    >
      <OpenWorkList staff={staff} />
      {staff.isActive && <DeactivationFooter staff={staff} />}
    </Screen>
  );
}
