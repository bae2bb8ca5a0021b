import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { qualificationNamesQuery } from "@/offline/rosters/roster-queries";

interface QualificationSuggestionsProps {
  excludedNames: string[];
  onChoose: (name: string) => void;
}

const MAX_SUGGESTIONS = 8;

/** Names that are already in use, since a person and a shift type must spell one alike. */
export function QualificationSuggestions({
  excludedNames,
  onChoose,
}: QualificationSuggestionsProps): ReactElement | null {
  const { data = [] } = useQuery(qualificationNamesQuery);
  const names = data.filter((name) => !excludedNames.includes(name)).slice(0, MAX_SUGGESTIONS);
  if (names.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {names.map((name) => (
        <Button
          key={name}
          size="small"
          variant="secondary"
          label={name}
          onPress={() => onChoose(name)}
        />
      ))}
    </View>
  );
}
