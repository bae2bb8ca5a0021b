import { waitFor } from "@testing-library/react-native";

import { TokenManager } from "@/api/token-manager";
import type { DeviceAdapters } from "@/device/adapters";
import { openUserSession } from "@/offline/open-user-session";
import type { UserSession } from "@/offline/user-session";

import { createFakeAdapters } from "./fake-adapters";
import type { FakeSocket } from "./fake-socket";

const openSessions: UserSession[] = [];

afterEach(() => Promise.all(openSessions.splice(0).map((session) => session.close())));

/** Opens a real session on fake adapters. Passing the same adapters again simulates a restart. */
export async function openTestSession(
  adapters: DeviceAdapters = createFakeAdapters(),
  staffId = "nurse",
) {
  const tokens = { staffId, accessToken: `access-${staffId}`, refreshToken: `refresh-${staffId}` };
  const tokenManager = new TokenManager(tokens, {
    saveTokens: jest.fn(),
    onRefreshRejected: jest.fn(),
  });
  const session = await openUserSession(staffId, tokenManager, adapters);
  openSessions.push(session);
  return session as UserSession & { socket: FakeSocket };
}

export function waitForEmptyOutbox({ outbox }: UserSession) {
  return waitFor(() => expect(outbox.entries).toEqual([]));
}
