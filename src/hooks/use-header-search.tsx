import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { SearchField } from "@/components/ui/search-field";

interface HeaderSearch {
  text: string;
  clear: () => void;
  /** For the header's actions. */
  button: ReactElement;
  /** For the toolbar; null until the button opens it. */
  field: ReactElement | null;
}

export function useHeaderSearch(placeholder: string): HeaderSearch {
  const { t } = useTranslation();
  const [text, setText] = useState<string | null>(null);
  const isOpen = text !== null;

  return {
    text: text ?? "",
    clear: () => setText(null),
    button: (
      <IconButton
        icon={isOpen ? "close" : "search"}
        label={t(isOpen ? "common.closeSearch" : "common.search")}
        onPress={() => setText(isOpen ? null : "")}
      />
    ),
    field: isOpen ? (
      <SearchField value={text} onChange={setText} placeholder={placeholder} autoFocus />
    ) : null,
  };
}
