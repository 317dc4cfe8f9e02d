import clamp from "lodash/clamp";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/theme";
import type { PastLine } from "@/lib/admission/report/report";

const EASIEST_RATIO = 0.45;
const HARDEST_RATIO = 1.5;

/** One logarithmic scale for every card, so that bars can be compared down the list. */
function placeOf(ratio: number): `${number}%` {
  const share =
    Math.log(ratio / EASIEST_RATIO) / Math.log(HARDEST_RATIO / EASIEST_RATIO);
  return `${clamp(share, 0.05, 0.95) * 100}%`;
}

interface RankBarProps {
  rank: number;
  lines: readonly PastLine[];
  tone: Tone;
}

/** The bar fills up to the candidate: a year's mark inside the fill is a line that this rank cleared. */
export function RankBar({ rank, lines, tone }: RankBarProps) {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="-mb-1 mt-2 h-[52px] justify-center">
      <View className="h-1.5 overflow-hidden rounded-full bg-field">
        <View
          className={`h-full opacity-60 bg-${tone}-solid`}
          style={{ width: placeOf(1) }}
        />
      </View>
      {lines.map(
        (line, index) =>
          line.counted &&
          line.rank !== null && (
            // Years alternate above and below, so that close ones never collide.
            <View
              key={line.year}
              className={`absolute -ml-5 w-10 items-center ${index % 2 === 0 ? "top-0" : "bottom-0 flex-col-reverse"}`}
              style={{ left: placeOf(rank / line.rank) }}
            >
              <Text
                variant="pill"
                strong={false}
                color="muted"
                allowFontScaling={false}
              >
                {line.year}
              </Text>
              <View className="h-[15px] w-0.5 rounded-full bg-grey-solid" />
            </View>
          ),
      )}
      <View
        className="absolute -ml-5 w-10 items-center"
        style={{ left: placeOf(1) }}
      >
        <Text
          variant="pill"
          color="page"
          allowFontScaling={false}
          className={`overflow-hidden rounded-[9px] px-1 py-px bg-${tone}`}
        >
          {t("report.you")}
        </Text>
      </View>
    </View>
  );
}
