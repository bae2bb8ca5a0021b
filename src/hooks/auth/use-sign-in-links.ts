import { useEffect } from "react";
import { Linking } from "react-native";

import { showToast } from "@/components/ui/toast";
import { parseSignInLink } from "@/lib/sign-in-link";
import { i18n } from "@/locales/i18n";
import { useSessionActions } from "@/providers/session-provider";

/** Receives the links of sign-in mails. The navigator cannot: it exists only after sign-in. */
export function useSignInLinks(): void {
  const { receiveSignInLink } = useSessionActions();

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const link = url ? parseSignInLink(url) : null;
      if (link && !receiveSignInLink(link)) {
        showToast({ tone: "warning", message: i18n.t("auth.link.someoneIsSignedIn") });
      }
    }

    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener("url", ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [receiveSignInLink]);
}
