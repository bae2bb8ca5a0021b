import { getOrganization, listStaff } from "@/api/generated/api";
import { fetchAllPages } from "@/api/pagination";
import { buildDirectory, type Directory, type DirectoryData } from "@/lib/directory";
import { defineQuery } from "@/offline/queries";
import type { UserSession } from "@/offline/user-session";

export const directoryQuery = defineQuery<DirectoryData>(["directory"], async (context) => {
  const organization = await getOrganization();
  const cached = context.client.getQueryData<DirectoryData>(context.queryKey);
  const isStaffCurrent = cached?.staffChecksum === organization.staffChecksum;
  return { ...organization, staff: isStaffCurrent ? cached.staff : await fetchAllPages(listStaff) };
});

// Building sorts every name in the facility, so it happens once per response.
const directoriesByData = new WeakMap<DirectoryData, Directory>();

export function getDirectory(data: DirectoryData, staffId: string): Directory {
  const directory = directoriesByData.get(data) ?? buildDirectory(data, staffId);
  directoriesByData.set(data, directory);
  return directory;
}

export function getCachedDirectory({ queryClient, staffId }: UserSession): Directory | undefined {
  const data = queryClient.getQueryData(directoryQuery.queryKey);
  return data && getDirectory(data, staffId);
}

export function countCachedStaff({ queryClient }: UserSession): number {
  return queryClient.getQueryData(directoryQuery.queryKey)?.staff.length ?? 0;
}
