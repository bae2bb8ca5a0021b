import { Fragment, type ReactElement } from "react";
import { Text as NativeText, type TextStyle } from "react-native";

import { FONT_FAMILIES } from "@/constants/theme";
import { buildExcerpt, findMatchRanges, type TextRange } from "@/lib/text-ranges";
import { useThemeColors } from "@/providers/theme-provider";

interface MarkedTextProps {
  text: string;
  ranges: TextRange[];
  style?: TextStyle;
}

/** The content of a Text, with `ranges` in bold. */
export function MarkedText({ text, ranges, style }: MarkedTextProps): ReactElement {
  const disjointRanges = [...ranges]
    .sort((first, second) => first.start - second.start || second.end - first.end)
    .filter(({ start }, index, sorted) => start >= (sorted[index - 1]?.end ?? 0));

  return (
    <>
      {disjointRanges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(disjointRanges[index - 1]?.end ?? 0, start)}
          <NativeText style={[{ fontFamily: FONT_FAMILIES.semibold }, style]}>
            {text.slice(start, end)}
          </NativeText>
        </Fragment>
      ))}
      {text.slice(disjointRanges.at(-1)?.end ?? 0)}
    </>
  );
}

/** The part of `text` around `search`, with each match highlighted. */
export function SearchExcerpt({ text, search }: { text: string; search: string }): ReactElement {
  const colors = useThemeColors();
  const excerpt = buildExcerpt(text, search);
  return (
    <MarkedText
      text={excerpt}
      ranges={findMatchRanges(excerpt, search)}
      style={{ backgroundColor: colors.brand, color: colors["on-brand"] }}
    />
  );
}
