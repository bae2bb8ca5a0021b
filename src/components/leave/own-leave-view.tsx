import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LeaveHistoryList } from "@/components/leave/leave-history-list";
import { Button } from "@/components/ui/button";
import { Footer } from "@/components/ui/screen";
import { useUserSession } from "@/providers/user-session-provider";

export function OwnLeaveView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staffId } = useUserSession();
  return (
    <>
      <LeaveHistoryList staffId={staffId} />
      <Footer>
        <Button
          label={t("leave.new")}
          icon="add"
          className="flex-1"
          onPress={() => navigation.navigate("NewLeaveRequest")}
        />
      </Footer>
    </>
  );
}
