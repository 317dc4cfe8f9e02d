import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, IconTile } from "@/components/ui/icon";
import { Segments } from "@/components/ui/segments";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { provinceOf } from "@/lib/admission/provinces";
import { DATA_YEARS } from "@/lib/admission/years";

import { type PoolProps, PoolSheet, TrackSegments } from "../pool-bar";

const YEARS = DATA_YEARS.map((year) => ({ value: year, label: String(year) }));

/** Which table to read: the province, the year and one of that year's tracks. */
export function TablePicker({
  year,
  onYearChange,
  ...poolProps
}: PoolProps & { year: number; onYearChange: (year: number) => void }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { pool } = poolProps;

  return (
    <>
      <Touchable
        role="button"
        onPress={() => setOpen(true)}
        className="flex-row items-center gap-3"
      >
        <IconTile name="location-outline" tone="blue" />
        <View className="flex-1">
          <Text variant="caption" color="muted">
            {t("data.pool.province")}
          </Text>
          <Text variant="heading" color={pool ? "main" : "blue"}>
            {pool ? provinceOf(pool.provinceCode).name : t("data.pool.choose")}
          </Text>
        </View>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <View className="flex-row flex-wrap gap-2">
        <Segments
          inline
          label={t("data.year")}
          options={YEARS}
          value={year}
          onChange={onYearChange}
          className="grow"
        />
        <TrackSegments {...poolProps} year={year} />
      </View>
      <PoolSheet {...poolProps} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
