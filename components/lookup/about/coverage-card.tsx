import sortBy from "lodash/sortBy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Divider } from "@/components/ui/card";
import { MenuRow } from "@/components/ui/menu";
import { Pill } from "@/components/ui/pill";
import { ProvinceSheet } from "@/components/ui/province-picker";
import { Text } from "@/components/ui/text";
import { usePool } from "@/hooks/use-pool";
import { type Coverage, knownGaps } from "@/lib/admission/coverage";
import { provinceOf } from "@/lib/admission/provinces";
import { formatCount, MISSING } from "@/lib/format";

const FIRST_PROVINCE = "11";

function Row({
  label,
  counts,
  isHead,
}: {
  label: string;
  counts: string[];
  isHead?: boolean;
}) {
  const look = isHead
    ? ({ variant: "caption", color: "muted" } as const)
    : ({ variant: "detail" } as const);
  return (
    <View className="flex-row py-1">
      <Text {...look} className="flex-1">
        {label}
      </Text>
      {counts.map((count, index) => (
        <Text key={index} {...look} className="w-[24%] text-right">
          {count}
        </Text>
      ))}
    </View>
  );
}

/** How much is held for one province, and what is not. */
export function CoverageCard({ coverage }: { coverage: readonly Coverage[] }) {
  const { t } = useTranslation();
  const [code, setCode] = useState(usePool()?.provinceCode ?? FIRST_PROVINCE);
  const [picking, setPicking] = useState(false);
  const province = provinceOf(code);
  const rows = sortBy(
    coverage.filter(({ provinceCode }) => provinceCode === code),
    ({ year }) => -year,
    "level",
  );

  return (
    <Card flush testID="coverage">
      <MenuRow
        label={t("data.pool.province")}
        value={province.name}
        onPress={() => setPicking(true)}
      />
      <Divider inset />
      <View className="px-4 py-3">
        <Row
          isHead
          label={t("data.year")}
          counts={[t("data.about.colleges"), t("data.about.majorLines")]}
        />
        {rows.map(({ year, track, level, colleges, majorLines }) => {
          const label = `${year} ${t(`terms.level.${level}`)} ${t(`terms.track.${track}`)}`;
          return (
            <Row
              key={label}
              label={label}
              counts={[colleges, majorLines].map((count) =>
                count > 0 ? formatCount(count) : MISSING,
              )}
            />
          );
        })}
        <View className="flex-row flex-wrap gap-1.5 pt-2">
          {knownGaps(province, coverage).map((gap) => (
            <Pill key={gap} tone="amber" label={t(`data.gap.${gap}`)} />
          ))}
        </View>
      </View>
      <ProvinceSheet
        open={picking}
        onClose={() => setPicking(false)}
        title={t("data.pool.pick")}
        value={code}
        onChange={setCode}
      />
    </Card>
  );
}
