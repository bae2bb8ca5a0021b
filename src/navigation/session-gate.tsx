import { type ReactElement, type ReactNode, useEffect } from "react";
import { BackHandler, Keyboard, View } from "react-native";
import { useStore } from "zustand";

import { apiStore } from "@/api/client";
import { hideToast } from "@/components/ui/toast";
import { useSignInLinks } from "@/hooks/auth/use-sign-in-links";
import { useBackButton } from "@/hooks/use-back-button";
import { useClockTicks } from "@/hooks/use-now";
import { SignedInApp } from "@/navigation/signed-in-app";
import { useSessionActions, useSessionState } from "@/providers/session-provider";
import { SheetProvider } from "@/providers/sheet-provider";
import { UserSessionProvider } from "@/providers/user-session-provider";
import { ServerAddressScreen } from "@/screens/auth/server-address-screen";
import { SignInScreen } from "@/screens/auth/sign-in-screen";

/** Chooses between sign-in, the lock screen and the app, and tracks activity for the idle lock. */
export function SessionGate({ signInAccessory }: { signInAccessory: ReactNode }): ReactElement {
  const session = useSessionState((state) => state.userSession);
  const email = useSessionState((state) => state.email);
  const isLocked = useSessionState((state) => state.lockReason !== null);
  const { lockIfIdle, recordActivity } = useSessionActions();
  const link = useSessionState((state) => state.signInLink);
  const hasServer = useStore(apiStore, (state) => state.baseUrl !== "");
  useClockTicks(lockIfIdle);
  useSignInLinks();

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    hideToast();
  }, [isLocked]);
  // The button would otherwise navigate the hidden screens.
  useBackButton(isLocked, () => BackHandler.exitApp());

  function handleTouch(): boolean {
    recordActivity();
    return false;
  }

  if (!hasServer) return <ServerAddressScreen />;
  return (
    <View className="flex-1" onStartShouldSetResponderCapture={handleTouch}>
      {session && (
        // Hidden rather than unmounted, so that a half-written form survives the lock. Under
        // `display: none`, iOS would destroy the native stack and Android reset scroll positions.
        <View
          key={session.staffId}
          collapsable={false}
          aria-hidden={isLocked}
          className={`absolute inset-0 ${isLocked ? "pointer-events-none invisible" : ""}`}
        >
          <UserSessionProvider session={session}>
            <SignedInApp />
          </UserSessionProvider>
        </View>
      )}
      {(!session || isLocked) && (
        <SheetProvider key={email}>
          <SignInScreen
            key={link?.token}
            link={link}
            lockedEmail={email}
            accessory={signInAccessory}
          />
        </SheetProvider>
      )}
    </View>
  );
}
