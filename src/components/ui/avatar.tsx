import type { ReactElement } from "react";
import { View } from "react-native";

import { StoredImage } from "@/components/files/stored-image";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { ColorToken, Tone } from "@/constants/theme";
import { getInitials } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";
import { useThemeColors } from "@/providers/theme-provider";

const TONES: Tone[] = ["info", "violet", "lime", "danger", "warning", "success"];

function getNameTone(fullName: string): Tone {
  const hash = Array.from(fullName).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return (fullName && TONES[hash % TONES.length]) || "neutral";
}

function Initials({ fullName, size }: { fullName: string; size: number }): ReactElement {
  const colors = useThemeColors();
  const tone = getNameTone(fullName);

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[`${tone}-tint`] }}
    >
      {fullName ? (
        <Text
          color={tone}
          weight="bold"
          allowFontScaling={false}
          style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
        >
          {getInitials(fullName)}
        </Text>
      ) : (
        <Icon name="person" color={tone} size={size * 0.55} />
      )}
    </View>
  );
}

/** The person's photo. Their initials stand in until it has loaded, and if they have none. */
export function Avatar({
  staffId,
  size = 40,
}: {
  staffId: string | null;
  size?: number;
}): ReactElement {
  const staff = useDirectory().getStaff(staffId);
  const initials = <Initials fullName={staff?.fullName ?? ""} size={size} />;

  if (!staff?.photoFileId) return initials;
  return (
    <StoredImage
      fileId={staff.photoFileId}
      style={{ width: size, height: size, borderRadius: size / 2 }}
      fallback={initials}
    />
  );
}

interface AvatarStackProps {
  staffIds: string[];
  size?: number;
  maxCount?: number;
  /** The colour behind the stack, which separates overlapping avatars. */
  ringColor?: ColorToken;
}

export function AvatarStack({
  staffIds,
  size = 28,
  maxCount = 3,
  ringColor = "surface-raised",
}: AvatarStackProps): ReactElement {
  const backgroundColor = useThemeColors()[ringColor];
  const hiddenCount = staffIds.length - maxCount;

  return (
    <View aria-hidden className="flex-row items-center">
      {staffIds.slice(0, maxCount).map((staffId, index) => (
        <View
          key={staffId}
          className="rounded-full p-px"
          style={{ backgroundColor, marginStart: index === 0 ? 0 : -size / 5 }}
        >
          <Avatar staffId={staffId} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text
          variant="tiny"
          color={ringColor === "brand" ? "on-brand" : "content-secondary"}
          className="ms-0.5"
        >
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}
