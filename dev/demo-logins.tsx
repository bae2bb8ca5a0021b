import { ANONYMOUS, sendRequest } from "@/api/client";
import { Role, type SignInResult } from "@/api/generated/api.schemas";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useAction } from "@/hooks/use-action";
import { useSessionActions } from "@/providers/session-provider";
import { useSettingsStore } from "@/stores/settings-store";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { DEMO_EMAILS } from "./demo-accounts";

const TEXTS = {
  tr: { title: "Demo hesapları", missing: "Bu veritabanında demo hastanesi yok." },
  en: { title: "Demo accounts", missing: "This database has no demo hospital." },
};

export function DemoLogins(): ReactElement {
  const { t } = useTranslation();
  const language = useSettingsStore((state) => state.language);
  const { startSession } = useSessionActions();
  const signIn = useAction(async (email: string) => {
    const { tokens } = await sendRequest<SignInResult>(
      { url: "/dev/sign-in", method: "POST", data: { email, language } },
      ANONYMOUS,
    );
    // The preview would open the previous account's last address as a deep link.
    if (Platform.OS === "web") history.replaceState(null, "", "/");
    if (tokens) await startSession(email, tokens);
    else showToast({ tone: "warning", message: TEXTS[language].missing });
  });

  return (
    <View className="gap-2">
      <Text variant="label" color="content-secondary">
        {TEXTS[language].title}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {Object.values(Role).map((role) => (
          <Button
            key={role}
            label={t(`common.roles.${role}`)}
            variant="secondary"
            size="small"
            className="grow basis-[45%]"
            onPress={() => signIn.runAction(DEMO_EMAILS[role])}
          />
        ))}
      </View>
    </View>
  );
}
