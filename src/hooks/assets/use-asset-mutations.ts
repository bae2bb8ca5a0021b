import {
  addAssetDocument,
  createAsset,
  removeAssetDocument,
  updateAsset,
} from "@/api/generated/api";
import type { AssetCreate, AssetRead, AssetUpdate } from "@/api/generated/api.schemas";
import { useUploadFile } from "@/hooks/files/use-local-file";
import { useServerMutation } from "@/hooks/use-server-mutation";

export function useCreateAsset(): (asset: AssetCreate) => Promise<AssetRead> {
  const uploadFile = useUploadFile();
  return useServerMutation(
    async (asset: AssetCreate) => {
      if (asset.photoFileId) await uploadFile(asset.photoFileId);
      return createAsset(asset);
    },
    ["assets"],
  );
}

export function useUpdateAsset(assetId: string): (changes: AssetUpdate) => Promise<AssetRead> {
  const uploadFile = useUploadFile();
  return useServerMutation(
    async (changes: AssetUpdate) => {
      if (changes.photoFileId) await uploadFile(changes.photoFileId);
      return updateAsset(assetId, changes);
    },
    ["assets", "plans"],
  );
}

export function useAddAssetDocument(assetId: string): (fileId: string) => Promise<unknown> {
  const uploadFile = useUploadFile();
  return useServerMutation(
    (fileId: string) => uploadFile(fileId).then(() => addAssetDocument(assetId, fileId)),
    ["assets"],
  );
}

export function useRemoveAssetDocument(assetId: string): (fileId: string) => Promise<unknown> {
  return useServerMutation((fileId: string) => removeAssetDocument(assetId, fileId), ["assets"]);
}
