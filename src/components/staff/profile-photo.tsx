import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, View } from "react-native";

import type { StaffRead } from "@/api/generated/api.schemas";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { useFilePicker } from "@/hooks/files/use-file-picker";
import { useImageViewer } from "@/hooks/files/use-image-viewer";
import { useUploadFile } from "@/hooks/files/use-local-file";
import { useUpdatePhoto } from "@/hooks/staff/use-staff-mutations";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useThemeColors } from "@/providers/theme-provider";

const AVATAR_SIZE = 96;

function EditablePhoto({ staff }: { staff: StaffRead }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const uploadFile = useUploadFile();
  const savePhoto = useUpdatePhoto(staff.id);
  const removal = useConfirmedAction(() => savePhoto(null), {
    title: t("staff.photo.removeTitle"),
    confirmLabel: t("staff.photo.remove"),
    isDestructive: true,
  });

  const picker = useFilePicker({
    sources: ["camera", "library"],
    isSquare: true,
    title: t("staff.photo.title"),
    extraActions: staff.photoFileId
      ? [
          {
            title: t("staff.photo.remove"),
            icon: "delete",
            tone: "danger",
            onPress: removal.runAction,
          },
        ]
      : [],
    onPick: ([file]) => file && uploadFile(file.id).then(({ id }) => savePhoto(id)),
  });
  const isBusy = picker.isBusy || removal.isRunning;

  return (
    <>
      <Pressable
        role="button"
        aria-label={t("staff.photo.change")}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={() => picker.open()}
        className="active:opacity-70"
      >
        <Avatar staffId={staff.id} size={AVATAR_SIZE} />
        <View className="absolute -bottom-1.5 -end-2 h-9 w-9 items-center justify-center rounded-full border-[3px] border-surface bg-brand">
          {isBusy ? (
            <ActivityIndicator color={colors["on-brand"]} />
          ) : (
            <Icon name="camera" color="on-brand" size={17} />
          )}
        </View>
      </Pressable>
      {picker.sheet}
    </>
  );
}

interface ProfilePhotoProps {
  staff: StaffRead;
  isEditable: boolean;
}

export function ProfilePhoto({ staff, isEditable }: ProfilePhotoProps): ReactElement {
  const { t } = useTranslation();
  const openImageViewer = useImageViewer();
  const { photoFileId } = staff;
  const avatar = <Avatar staffId={staff.id} size={AVATAR_SIZE} />;

  if (isEditable) return <EditablePhoto staff={staff} />;
  if (photoFileId === null) return avatar;
  return (
    <Pressable
      role="button"
      aria-label={t("staff.photo.title")}
      onPress={() => openImageViewer({ fileIds: [photoFileId], title: staff.fullName })}
      className="active:opacity-70"
    >
      {avatar}
    </Pressable>
  );
}
