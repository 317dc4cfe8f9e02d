import range from "lodash/range";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MAX_RATING } from "@/api/contract/circle";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";

const RATINGS = range(1, MAX_RATING + 1);

function Star({ fill, size }: { fill: number; size: number }) {
  if (fill < 0.25)
    return <Icon name="star-outline" size={size} color="faint" />;
  return (
    <Icon
      name={fill < 0.75 ? "star-half" : "star"}
      size={size}
      color="amber-solid"
    />
  );
}

export function Stars({
  rating,
  size = 14,
}: {
  rating: number;
  size?: number;
}) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t("circle.stars", { rating: Math.round(rating * 2) / 2 })}
      className="flex-row gap-px"
    >
      {RATINGS.map((position) => (
        <Star key={position} fill={rating - position + 1} size={size} />
      ))}
    </View>
  );
}

export function StarPicker({
  value,
  onChange,
}: {
  value: number | null;
  onChange: (rating: number) => void;
}) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t("circle.compose.rating")}
      className="flex-row"
    >
      {RATINGS.map((rating) => (
        <Touchable
          key={rating}
          role="radio"
          label={t("circle.stars", { rating })}
          selected={rating === value}
          onPress={() => onChange(rating)}
          className="h-11 w-11 items-center justify-center"
        >
          <Star fill={(value ?? 0) - rating + 1} size={28} />
        </Touchable>
      ))}
    </View>
  );
}
