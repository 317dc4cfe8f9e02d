import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import { MAX_QUESTION_LENGTH } from "@/lib/assistant/limits";
import { useChatDraft } from "@/store/chat-draft";

/** About what fits on a line beside the button on a small phone. */
const LINE_LENGTH = 14;
const MOST_LINES = 4;

interface ComposerProps {
  /** The draft is cleared only once `onSaved` is called, so a failed send loses nothing. */
  onSend: (text: string, onSaved: () => void) => void;
}

export function Composer({ onSend }: ComposerProps) {
  const { t } = useTranslation();
  const { text, setText } = useChatDraft();
  const question = text.trim();
  const isTooLong = question.length > MAX_QUESTION_LENGTH;
  const canSend = question !== "" && !isTooLong;

  function send() {
    if (!canSend) return;
    onSend(question, () =>
      setText(useChatDraft.getState().text.replace(text, "")),
    );
  }

  return (
    <View className="flex-row items-end gap-2">
      <TextField
        multiline
        hideLabel
        lines={Math.min(
          MOST_LINES,
          Math.floor(text.length / LINE_LENGTH) + text.split("\n").length,
        )}
        label={t("assistant.composer.label")}
        placeholder={t("assistant.composer.placeholder")}
        value={text}
        onChangeText={setText}
        enterKeyHint="send"
        // The keyboard gives way, since an answer needs the whole screen.
        blurOnSubmit
        onSubmitEditing={send}
        error={
          isTooLong
            ? t("assistant.composer.tooLong", {
                max: MAX_QUESTION_LENGTH,
                length: question.length,
              })
            : undefined
        }
        className="flex-1"
      />
      <IconButton
        icon="arrow-up"
        color="white"
        label={t("assistant.composer.send")}
        disabled={!canSend}
        onPress={send}
        className="mb-px rounded-full bg-action"
      />
    </View>
  );
}
