import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ConversationRead, MessageQuote } from "@/api/generated/api.schemas";
import { ComposerFiles } from "@/components/chat/composer-files";
import { MentionSuggestions } from "@/components/chat/mention-suggestions";
import { QuoteContent } from "@/components/chat/message-quote";
import { IconButton } from "@/components/ui/icon-button";
import { Footer } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TextInput } from "@/components/ui/text-input";
import { MAX_MESSAGE_LENGTH, useComposer } from "@/hooks/chat/use-composer";
import { useFilePicker } from "@/hooks/files/use-file-picker";

interface ComposerProps {
  conversation: ConversationRead;
  /** The message that the draft replies to. */
  quote: MessageQuote | undefined;
  onRemoveQuote: () => void;
  onQueued: () => void;
}

const MAX_FILES_PER_PICK = 5;
const INPUT_STYLE = {
  maxHeight: 124,
  paddingHorizontal: 16,
  paddingVertical: 12,
};

export function Composer({
  conversation,
  quote,
  onRemoveQuote,
  onQueued,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const composer = useComposer(conversation, quote?.sequenceNumber, onQueued);
  const { draft } = composer;
  const filePicker = useFilePicker({
    sources: ["camera", "library", "documents"],
    maxCount: MAX_FILES_PER_PICK,
    host: composer.pickerHost,
    onPick: composer.addFiles,
  });

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <Footer>
        <View className="-mb-1.5 flex-1 gap-1.5">
          {(composer.files.length > 0 || filePicker.isBusy) && (
            <ComposerFiles
              files={composer.files}
              isImporting={filePicker.isBusy}
              onRemove={composer.removeFile}
            />
          )}
          {quote && (
            <View className="flex-row items-center justify-between gap-2">
              <QuoteContent quote={quote} />
              <IconButton
                icon="close"
                variant="plain"
                label={t("chat.cancelReply")}
                onPress={onRemoveQuote}
              />
            </View>
          )}
          {draft.mentionSuggestions.length > 0 && (
            <MentionSuggestions
              staffList={draft.mentionSuggestions}
              ambiguousName={draft.ambiguousName}
              onSelect={draft.selectMention}
            />
          )}
          <View className="flex-row items-end gap-2">
            <IconButton
              icon="add"
              label={t("files.attach")}
              isDisabled={filePicker.isBusy}
              onPress={filePicker.open}
            />
            <View className="min-h-11 flex-1 flex-row items-center rounded-control bg-surface-inset">
              <TextInput
                multiline
                aria-label={t("chat.message")}
                placeholder={t("chat.message")}
                value={draft.text}
                onChangeText={draft.changeText}
                style={INPUT_STYLE}
              />
            </View>
            <IconButton
              icon="arrowUp"
              variant="primary"
              label={t("common.send")}
              isDisabled={!composer.canSend}
              onPress={composer.sendDraft}
            />
          </View>
          <Text
            aria-live="polite"
            variant="tiny"
            weight="medium"
            color={composer.isTooLong ? "danger" : "content-secondary"}
            className="text-center"
          >
            {composer.isTooLong
              ? t("common.validation.tooLong", { count: MAX_MESSAGE_LENGTH })
              : t("chat.privacyReminder")}
          </Text>
        </View>
      </Footer>
      {filePicker.sheet}
    </KeyboardStickyView>
  );
}
