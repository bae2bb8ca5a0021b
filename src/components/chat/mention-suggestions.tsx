import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";

import type { StaffRead } from "@/api/generated/api.schemas";
import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { MAX_FIXED_FONT_SCALE } from "@/constants/theme";
import type { Directory } from "@/lib/directory/directory";
import { describeStaffPosition } from "@/lib/staff/staff-name";
import { joinDetails, normalizeSearchText } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

const MAX_SUGGESTION_COUNT = 12;

interface MentionSuggestionsProps {
  staffList: StaffRead[];
  /** A mentioned name that several of `staffList` share. */
  ambiguousName: string | undefined;
  onSelect: (staff: StaffRead) => void;
}

/** What tells `staff` apart from the others in `staffList` with the same name, if there are any. */
function describeNamesake(staff: StaffRead, staffList: StaffRead[], directory: Directory): string {
  const name = normalizeSearchText(staff.fullName);
  if (!staffList.some((other) => other !== staff && normalizeSearchText(other.fullName) === name))
    return "";
  const team = directory.teams.find(({ memberIds }) => memberIds.includes(staff.id));
  return team ? joinDetails(staff.title, team.name) : describeStaffPosition(directory, staff.id);
}

export function MentionSuggestions({
  staffList,
  ambiguousName,
  onSelect,
}: MentionSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();

  return (
    <View className="-mx-5 gap-1.5">
      {!!ambiguousName && (
        <Text
          aria-live="polite"
          variant="caption"
          color="warning"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          className="px-5"
        >
          {t("chat.ambiguousMention", { name: ambiguousName })}
        </Text>
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="gap-2 px-5"
      >
        {staffList.slice(0, MAX_SUGGESTION_COUNT).map((staff) => {
          const description = describeNamesake(staff, staffList, directory);
          return (
            <Pressable
              key={staff.id}
              role="button"
              aria-label={joinDetails(`@${staff.fullName}`, description)}
              onPress={() => onSelect(staff)}
              className="min-h-11 flex-row items-center gap-2 rounded-full bg-surface-inset py-1 pe-4 ps-1.5 active:opacity-60"
            >
              <Avatar staffId={staff.id} size={32} />
              <View>
                <Text variant="label" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                  {staff.fullName}
                </Text>
                {!!description && (
                  <Text
                    variant="small"
                    maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                    color="content-secondary"
                  >
                    {description}
                  </Text>
                )}
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
