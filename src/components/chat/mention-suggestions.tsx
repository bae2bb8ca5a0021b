import type { ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";

import type { StaffRead } from "@/api/generated/api.schemas";
import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";

const MAX_SUGGESTION_COUNT = 12;

interface MentionSuggestionsProps {
  staffList: StaffRead[];
  onSelect: (staff: StaffRead) => void;
}

export function MentionSuggestions({ staffList, onSelect }: MentionSuggestionsProps): ReactElement {
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="gap-2 px-5"
      >
        {staffList.slice(0, MAX_SUGGESTION_COUNT).map((staff) => (
          <Pressable
            key={staff.id}
            role="button"
            aria-label={`@${staff.fullName}`}
            onPress={() => onSelect(staff)}
            className="min-h-11 flex-row items-center gap-2 rounded-full bg-surface-inset pe-4 ps-1.5 active:opacity-60"
          >
            <Avatar staffId={staff.id} size={32} />
            <Text variant="label">{staff.fullName}</Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}
