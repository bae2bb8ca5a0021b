import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";

import { directoryQuery } from "@/offline/directory/directory-query";
import type { UserSession } from "@/offline/user-session";

import { buildDirectoryUpdate, buildStaff, DIRECTORY_ROUTES } from "../../support/directory";
import { createFakeAdapters } from "../../support/fake-adapters";
import { mockApi } from "../../support/fake-api";
import { enqueueComment } from "../../support/outbox";
import { openTestSession } from "../../support/user-session";

const DEACTIVATION = buildDirectoryUpdate({
  staff: [buildStaff("colleague", { isActive: false })],
});

let adapters: ReturnType<typeof createFakeAdapters>;

function fetchDirectory({ queryClient }: UserSession) {
  return queryClient.fetchQuery({ ...directoryQuery, staleTime: 0 });
}

async function signInNurse() {
  const session = await openTestSession(adapters);
  await fetchDirectory(session);
  return session;
}

/** Leaves the colleague's key, a cached file and a queued edit on the phone. */
async function storeColleagueData() {
  const session = await openTestSession(adapters, "colleague");
  await fetchDirectory(session);
  await enqueueComment(session, "Unsent");
  await session.close();
}

async function countColleagueItems() {
  const names = [...adapters.files.keys(), ...(await AsyncStorage.getAllKeys())];
  const key = await adapters.secureStore.getItem("user-colleague");
  return names.filter((name) => name.startsWith("user-colleague/")).length + Number(key !== null);
}

beforeEach(() => {
  adapters = createFakeAdapters();
  mockApi(DIRECTORY_ROUTES);
});

test("a live deactivation erases an earlier user's data", async () => {
  await storeColleagueData();
  const { socket } = await signInNurse();

  socket.receiveEvent("directory:update", DEACTIVATION);

  await waitFor(async () => expect(await countColleagueItems()).toBe(0));
});

test("a fetched deactivation erases an earlier user's data", async () => {
  await storeColleagueData();
  mockApi({ ...DIRECTORY_ROUTES, "GET /organization/changes": () => DEACTIVATION });

  await signInNurse();

  await waitFor(async () => expect(await countColleagueItems()).toBe(0));
});

test("an active earlier user's data stays", async () => {
  await storeColleagueData();

  await (await signInNurse()).close();

  expect(await countColleagueItems()).toBe(3);
});

test("a stored directory does not erase the data of a person who was since reactivated", async () => {
  const session = await signInNurse();
  session.socket.receiveEvent("directory:update", DEACTIVATION);
  await session.close();
  await storeColleagueData();
  const staff = [buildStaff("colleague")];
  const reactivation = buildDirectoryUpdate({ afterVersion: 2, version: 3, staff });
  mockApi({ "GET /organization/changes": () => reactivation });

  await (await signInNurse()).close();

  expect(await countColleagueItems()).toBe(3);
});
