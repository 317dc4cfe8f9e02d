import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { MenuRow } from "@/components/ui/menu";
import { ProvinceSheet } from "@/components/ui/province-picker";
import { Segments } from "@/components/ui/segments";
import { useProfile } from "@/hooks/use-profile";
import { provinceOf } from "@/lib/admission/provinces";
import { trackIn, tracksIn } from "@/lib/admission/tracks";
import { LATEST_YEAR } from "@/lib/admission/years";
import { useLibraryStore } from "@/store/library";

/** Lets someone with no profile choose whose lines to see. With a profile it draws nothing. */
export function PoolPicker() {
  const { t } = useTranslation();
  const profile = useProfile();
  const { pool, setPool } = useLibraryStore();
  const [open, setOpen] = useState(false);
  if (profile) return null;

  const pickProvince = (provinceCode: string) =>
    setPool({
      provinceCode,
      track: trackIn(
        provinceOf(provinceCode),
        pool?.track ?? "physics",
        LATEST_YEAR,
      ),
    });
  const tracks = pool
    ? tracksIn(provinceOf(pool.provinceCode), LATEST_YEAR)
    : [];

  return (
    <>
      {pool ? (
        <View className="flex-row items-center gap-3">
          <Chip
            role="button"
            label={t("library.pool.candidates", {
              province: provinceOf(pool.provinceCode).name,
            })}
            trailingIcon="chevron-down"
            onPress={() => setOpen(true)}
          />
          {tracks.length > 1 && (
            <Segments
              label={t("terms.glossary.track.name")}
              options={tracks.map((track) => ({
                value: track,
                label: t(`terms.track.${track}`),
              }))}
              value={pool.track}
              onChange={(track) => setPool({ ...pool, track })}
              className="flex-1"
            />
          )}
        </View>
      ) : (
        <Card flush>
          <MenuRow
            icon="location"
            label={t("library.pool.pick")}
            detail={t("library.pool.why")}
            onPress={() => setOpen(true)}
          />
        </Card>
      )}
      <ProvinceSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t("library.pool.pick")}
        value={pool?.provinceCode ?? null}
        onChange={pickProvince}
      />
    </>
  );
}
