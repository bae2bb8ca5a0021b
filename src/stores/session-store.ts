import { createStore, type StoreApi } from "zustand";

import type { AppError } from "@/api/errors";
import type { SessionTokens } from "@/api/generated/api.schemas";
import { TokenManager } from "@/api/token-manager";
import type { DeviceAdapters } from "@/device/adapters";
import type { SignInLink } from "@/lib/sign-in-link";
import {
  type Account,
  deleteAccount,
  loadAccount,
  loadLockReason,
  type LockReason,
  saveAccount,
  saveLockReason,
} from "@/offline/account-storage";
import { ActivityTracker } from "@/offline/activity-tracker";
import { openUserSession } from "@/offline/open-user-session";
import { loadPhoneKey } from "@/offline/phone-key";
import type { UserSession } from "@/offline/user-session";
import { updateSettings, useSettingsStore } from "@/stores/settings-store";

export interface SessionActions {
  restoreSession: () => Promise<void>;
  startSession: (email: string, tokens: SessionTokens) => Promise<void>;
  /** Signs out and erases the user's data from the phone. */
  endSession: () => Promise<void>;
  lockIfIdle: () => void;
  lockNow: () => void;
  /** Returns false if another person is using the app. */
  receiveSignInLink: (link: SignInLink) => boolean;
  recordActivity: () => void;
  unlockWithDevice: (prompt: string) => Promise<void>;
}

export interface SessionState {
  userSession: UserSession | null;
  email: string | null;
  lockReason: LockReason | null;
  signInLink: SignInLink | null;
  wasDeactivated: boolean;
  actions: SessionActions;
}

/** "Personal" is one person's answer, so the next person is asked again. */
function resetPersonalDevice(): void {
  if (useSettingsStore.getState().deviceType === "personal") updateSettings({ deviceType: null });
}

export function createSessionStore(adapters: DeviceAdapters): StoreApi<SessionState> {
  const { secureStore, deviceUnlock } = adapters;
  const activity = new ActivityTracker();

  const store = createStore<SessionState>((set, get) => {
    function openAccountSession({ tokens }: Account): Promise<UserSession> {
      // A response can arrive after its user has signed out.
      const isCurrent = (): boolean => get().userSession?.tokenManager === tokenManager;
      const tokenManager: TokenManager = new TokenManager(tokens, {
        async saveTokens(newTokens) {
          const { email } = get();
          if (isCurrent() && email) await saveAccount(secureStore, { email, tokens: newTokens });
        },
        loadPhoneKey: () => loadPhoneKey(secureStore),
        onRefreshRejected(error) {
          if (isCurrent()) handleRejectedRefresh(error);
        },
      });
      return openUserSession(tokens.staffId, tokenManager, adapters);
    }

    function handleRejectedRefresh(error: AppError): void {
      if (error.code !== "account_deactivated") return set({ lockReason: "refresh_rejected" });
      set({ wasDeactivated: true });
      void endSession();
    }

    async function restoreSession(): Promise<void> {
      const account = await loadAccount(secureStore);
      if (!account) return;
      await activity.restoreActivity();
      const lockReason = (await loadLockReason(secureStore)) ?? (activity.isIdle() ? "idle" : null);
      set({ userSession: await openAccountSession(account), email: account.email, lockReason });
    }

    async function startSession(email: string, tokens: SessionTokens): Promise<void> {
      let { userSession } = get();
      if (userSession?.isOpen && userSession.staffId === tokens.staffId) {
        set({ email });
        await userSession.resumeWithTokens(tokens);
      } else {
        await saveAccount(secureStore, { email, tokens });
        // A locked user's store and outbox stay on the phone, encrypted, for their next sign-in.
        userSession?.tokenManager.revokeTokens();
        await userSession?.close();
        resetPersonalDevice();
        userSession = await openAccountSession({ email, tokens });
      }
      activity.recordActivity();
      updateSettings({ isDeviceTypeUnconfirmed: false });
      set({ userSession, email, lockReason: null, signInLink: null, wasDeactivated: false });
    }

    async function endSession(): Promise<void> {
      const { userSession } = get();
      set({ userSession: null, email: null, lockReason: null });
      resetPersonalDevice();
      userSession?.tokenManager.revokeTokens();
      await Promise.all([deleteAccount(secureStore), userSession?.eraseData()]);
    }

    function lockIfIdle(): void {
      const { userSession, lockReason } = get();
      if (userSession && !lockReason && activity.isIdle()) set({ lockReason: "idle" });
    }

    function lockNow(): void {
      if (get().userSession && !get().lockReason) set({ lockReason: "manual" });
    }

    function receiveSignInLink(signInLink: SignInLink): boolean {
      lockIfIdle();
      const { userSession, lockReason, email } = get();
      if (userSession && !lockReason) return email?.toLowerCase() === signInLink.email;
      set({ signInLink });
      return true;
    }

    function recordActivity(): void {
      lockIfIdle();
      if (!get().lockReason) activity.recordActivity();
    }

    async function unlockWithDevice(prompt: string): Promise<void> {
      if (
        (await deviceUnlock.authenticateUser(prompt)) &&
        get().lockReason !== "refresh_rejected"
      ) {
        activity.recordActivity();
        set({ lockReason: null, signInLink: null });
      }
    }

    return {
      userSession: null,
      email: null,
      lockReason: null,
      signInLink: null,
      wasDeactivated: false,
      actions: {
        restoreSession,
        startSession,
        endSession,
        lockIfIdle,
        lockNow,
        receiveSignInLink,
        recordActivity,
        unlockWithDevice,
      },
    };
  });

  // The lock is stored, so that neither a restart nor a changed clock ends it.
  store.subscribe(({ lockReason, userSession }, previous) => {
    if (lockReason === previous.lockReason && userSession === previous.userSession) return;
    // After a failed write, the idle time or the next rejected refresh locks the app again.
    saveLockReason(secureStore, lockReason).catch(() => undefined);
  });
  return store;
}
