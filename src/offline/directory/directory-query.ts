import type { QueryClient } from "@tanstack/react-query";

import { getDirectory, getDirectoryUpdate, listStaff } from "@/api/generated/api";
import { fetchAllPages } from "@/api/pagination";
import { buildDirectory, type Directory } from "@/lib/directory/directory";
import {
  applyDirectoryUpdate,
  createDirectoryData,
  type DirectoryData,
} from "@/lib/directory/directory-data";
import { defineQuery } from "@/offline/queries";
import type { UserSession } from "@/offline/user-session";

const DIRECTORY_KEY = ["directory"] as const;

/** Returns undefined if the server cannot list the changes since `data`. */
async function fetchChanges(
  client: QueryClient,
  data: DirectoryData,
): Promise<DirectoryData | undefined> {
  const update = await getDirectoryUpdate({ afterVersion: data.version });
  if (!update) return undefined;
  // A live update may have changed the cache during the request.
  return client.setQueryData<DirectoryData>(DIRECTORY_KEY, (cached = data) =>
    applyDirectoryUpdate(cached, update),
  );
}

async function downloadDirectory(client: QueryClient): Promise<DirectoryData> {
  const data = createDirectoryData(await getDirectory(), await fetchAllPages(listStaff));
  // Live updates apply to `data` from here on, and the request covers those before.
  client.setQueryData(DIRECTORY_KEY, data);
  return (await fetchChanges(client, data)) ?? data;
}

export const directoryQuery = defineQuery<DirectoryData>(DIRECTORY_KEY, async ({ client }) => {
  const cached = client.getQueryData<DirectoryData>(DIRECTORY_KEY);
  return (cached && (await fetchChanges(client, cached))) ?? downloadDirectory(client);
});

// Every reader gets the same object until the data changes, so that screens do not render again.
const directoriesByData = new WeakMap<DirectoryData, Directory>();

export function getMemoizedDirectory(data: DirectoryData, staffId: string): Directory {
  const directory = directoriesByData.get(data) ?? buildDirectory(data, staffId);
  directoriesByData.set(data, directory);
  return directory;
}

export function getCachedDirectoryData({ queryClient }: UserSession): DirectoryData | undefined {
  return queryClient.getQueryData(directoryQuery.queryKey);
}

export function getCachedDirectory(session: UserSession): Directory | undefined {
  const data = getCachedDirectoryData(session);
  return data && getMemoizedDirectory(data, session.staffId);
}

export function countCachedStaff(session: UserSession): number {
  return getCachedDirectoryData(session)?.staff.length ?? 0;
}

/** Calls `listener` when a live update or a request changes a directory that is already cached. */
export function subscribeToDirectory(
  session: UserSession,
  listener: (data: DirectoryData, previousData: DirectoryData) => void,
): () => void {
  let data = getCachedDirectoryData(session);
  return session.queryClient.getQueryCache().subscribe(({ query }) => {
    if (query.queryKey[0] !== DIRECTORY_KEY[0]) return;
    const previousData = data;
    data = getCachedDirectoryData(session);
    if (data && previousData && data !== previousData) listener(data, previousData);
  });
}
