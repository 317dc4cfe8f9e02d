import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  type RatingSummary,
  REVIEW_CATEGORIES,
  type ReviewCategory,
} from "@/api/contract/circle";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { MISSING } from "@/lib/format";

import { Stars } from "./stars";
import { formatAverage } from "./wording";

interface RatingCardProps {
  ratings: RatingSummary[];
  /** Left out for all three side by side. */
  category?: ReviewCategory;
}

export function RatingCard({ ratings, category }: RatingCardProps) {
  const { t } = useTranslation();
  const summaryOf = (wanted: ReviewCategory) =>
    ratings.find((summary) => summary.category === wanted);

  if (category) {
    const summary = summaryOf(category);
    if (!summary) return null;
    return (
      <Card testID="rating-card" className="flex-row items-center gap-4">
        <Text variant="display">{formatAverage(summary)}</Text>
        <View className="flex-1 gap-0.5">
          <Stars rating={summary.average} size={16} />
          <Text variant="caption" color="muted">
            {t("circle.ratings.basis", { people: summary.people })}
          </Text>
        </View>
      </Card>
    );
  }

  if (ratings.length === 0) return null;
  return (
    <Card testID="rating-card" className="flex-row">
      {REVIEW_CATEGORIES.map((each) => {
        const summary = summaryOf(each);
        return (
          <View key={each} accessible className="flex-1 items-center">
            <Text variant="detail">{t(`circle.category.${each}`)}</Text>
            <Text variant="title" color={summary ? "main" : "muted"}>
              {summary ? formatAverage(summary) : MISSING}
            </Text>
            {summary && <Stars rating={summary.average} size={11} />}
            <Text variant="caption" color="muted" className="mt-auto pt-0.5">
              {summary
                ? t("circle.ratings.people", { people: summary.people })
                : t("circle.ratings.none")}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
