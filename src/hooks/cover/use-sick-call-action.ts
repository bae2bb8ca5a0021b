import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { MenuAction } from "@/components/ui/action-menu";
import { canRecordSickCall } from "@/lib/cover/cover-rules";
import { useDirectory } from "@/providers/directory-provider";

/** Returns a function that builds "Called in sick" for a person whom the user supervises. */
export function useSickCallAction(): (staffId: string, onLeave: () => void) => MenuAction | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  return (staffId, onLeave) => {
    if (!canRecordSickCall(staffId, directory)) return null;
    return {
      title: t("cover.sick.title"),
      description: t("cover.sick.description"),
      icon: "hospital",
      tone: "danger",
      onPress() {
        onLeave();
        navigation.navigate("SickCall", { staffId });
      },
    };
  };
}
