import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { MenuRow } from "@/components/ui/menu";
import { ProvinceSheet } from "@/components/ui/province-picker";
import { Segments } from "@/components/ui/segments";
import type { Pool } from "@/lib/admission/lines";
import { provinceOf } from "@/lib/admission/provinces";
import { tracksIn } from "@/lib/admission/tracks";
import { LATEST_YEAR } from "@/lib/admission/years";
import { inProvince, trackOf } from "@/lib/lookup/pool";

export interface PoolProps {
  pool: Pool | null;
  onPoolChange: (pool: Pool) => void;
}

export function PoolSheet({
  pool,
  onPoolChange,
  ...sheet
}: PoolProps & { open: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <ProvinceSheet
      {...sheet}
      title={t("data.pool.pick")}
      value={pool?.provinceCode ?? null}
      onChange={(code) => onPoolChange(inProvince(code, pool?.track))}
    />
  );
}

/** That year's tracks. A 3+3 province has only one, so nothing is drawn. */
export function TrackSegments({
  pool,
  onPoolChange,
  year = LATEST_YEAR,
}: PoolProps & { year?: number }) {
  const { t } = useTranslation();
  const tracks = pool ? tracksIn(provinceOf(pool.provinceCode), year) : [];
  if (!pool || tracks.length < 2) return null;
  return (
    <Segments
      inline
      label={t("terms.glossary.track.name")}
      options={tracks.map((track) => ({
        value: track,
        label: t(`terms.track.${track}`),
      }))}
      value={trackOf(pool, year)}
      onChange={(track) => onPoolChange({ ...pool, track })}
      className="grow"
    />
  );
}

/** Chooses the candidates' province and track. */
export function PoolBar(props: PoolProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      {props.pool ? (
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Chip
            role="button"
            label={t("library.pool.candidates", {
              province: provinceOf(props.pool.provinceCode).name,
            })}
            trailingIcon="chevron-down"
            onPress={() => setOpen(true)}
          />
          <TrackSegments {...props} />
        </View>
      ) : (
        <Card flush>
          <MenuRow
            icon="location"
            label={t("data.pool.pick")}
            detail={t("data.pool.why")}
            onPress={() => setOpen(true)}
          />
        </Card>
      )}
      <PoolSheet {...props} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
