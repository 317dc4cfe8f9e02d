import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/text";
import { joinFacts } from "@/lib/format";
import {
  countWords,
  ESSAY_WORDS,
  findEssayFault,
  MAX_ESSAY_LENGTH,
} from "@/lib/study/essay";

const { min, max } = ESSAY_WORDS;

/** The live count, and what keeps the essay from being sent. */
export function WordCount({ text }: { text: string }) {
  const { t } = useTranslation();
  const words = countWords(text);
  const fault = findEssayFault(text);
  const excess =
    words > max
      ? t("study.essay.tooManyWords", { max, extra: words - max })
      : t("study.essay.tooManyCharacters", { max: MAX_ESSAY_LENGTH });
  return (
    <Text
      variant="detail"
      color={fault === "tooLong" ? "red" : "muted"}
      className="text-center"
    >
      {joinFacts(
        t("study.essay.words", { words }),
        fault === "tooShort" &&
          t("study.essay.tooShort", { min, missing: min - words }),
        fault === "tooLong" && excess,
      )}
    </Text>
  );
}
