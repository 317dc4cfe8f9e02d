import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { countCharacters, MAX_BODY, MAX_CAMPUS } from "@/lib/circle/text";

import { StarPicker } from "./stars";
import type { DraftState } from "./use-draft";
import { describeTextFault } from "./wording";

interface DraftFormProps {
  draft: DraftState;
  lines: number;
  /** While a draft is on its way, anything typed would be lost when it arrives. */
  isLocked: boolean;
}

export function DraftForm({ draft, lines, isLocked }: DraftFormProps) {
  const { t } = useTranslation();
  const { body, category, rating, campus } = draft.fields;
  return (
    <>
      {category && (
        <View className="flex-row flex-wrap items-center justify-between">
          <Text variant="detail" color="muted">
            {t(rating ? "circle.compose.rating" : "circle.compose.rate")}
          </Text>
          <StarPicker
            value={rating}
            onChange={(stars) => draft.change({ rating: stars })}
          />
        </View>
      )}
      <TextField
        multiline
        lines={lines}
        label={t("circle.compose.body")}
        placeholder={t(`circle.compose.prompt.${category ?? "post"}`)}
        value={body}
        onChangeText={(text) => draft.change({ body: text })}
        readOnly={isLocked}
        error={describeTextFault(t, draft.bodyFault, MAX_BODY)}
      />
      <Text
        variant="caption"
        color={draft.bodyFault === "tooLong" ? "red" : "muted"}
        className="-mt-2 text-right"
      >
        {t("circle.compose.length", {
          length: countCharacters(body),
          max: MAX_BODY,
        })}
      </Text>
      {category && (
        <TextField
          label={t("circle.compose.campus")}
          placeholder={t("circle.compose.campusExample")}
          value={campus ?? ""}
          onChangeText={(text) => draft.change({ campus: text })}
          readOnly={isLocked}
          error={describeTextFault(t, draft.campusFault, MAX_CAMPUS)}
          className="-mt-3"
        />
      )}
    </>
  );
}
