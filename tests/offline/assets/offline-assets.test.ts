import { QueryClient } from "@tanstack/react-query";

import { listAssets, getOfflineAssetVersions } from "@/api/generated/api";
import { listOfflineAssets, offlineAssetsQuery } from "@/offline/assets/asset-queries";

import { buildAsset } from "../../support/assets";

jest.mock("@/api/generated/api");

function serveAssets(name: string, digests: Record<string, string>) {
  const departments = Object.entries(digests).map(([departmentId, digest]) => ({
    departmentId,
    digest,
  }));
  jest.mocked(getOfflineAssetVersions).mockResolvedValue({ hasAssets: true, departments });
  jest.mocked(listAssets).mockImplementation(async (params) => ({
    items: [buildAsset({ name: `${name} in ${params?.departmentId}` })],
    nextCursor: null,
  }));
}

test("a refetch keeps unchanged departments, replaces changed ones and drops the rest", async () => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  serveAssets("old", { a: "1", b: "1", c: "1" });
  await client.fetchQuery(offlineAssetsQuery);
  serveAssets("new", { a: "1", b: "2" });

  const assets = listOfflineAssets(await client.fetchQuery(offlineAssetsQuery));

  expect(assets.map(({ name }) => name)).toEqual(["old in a", "new in b"]);
});
