import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TabPage } from "@/components/layout/tab-page";
import { EntryCard } from "@/components/ui/entry-card";
import { TextLink } from "@/components/ui/section";
import { useHasPainted } from "@/hooks/use-after-paint";
import { useMainLines } from "@/hooks/use-cutoff-rows";
import { useChosenPool } from "@/hooks/use-pool";
import { useProfile } from "@/hooks/use-profile";
import type { Profile } from "@/lib/admission/profile";
import { DATA_YEARS, LATEST_YEAR } from "@/lib/admission/years";
import { poolToLink } from "@/lib/lookup/pool";

import { RankLookup } from "./rank/rank-lookup";

function Lookups({ profile }: { profile: Profile | null }) {
  const { t } = useTranslation();
  const [pool, setPool] = useChosenPool();
  const params = poolToLink(pool);
  // Read ahead, so that the cut-off table opens at once.
  useMainLines(useHasPainted() ? pool : null, "undergraduate");
  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        <EntryCard
          href={{ pathname: "/lookup/cutoffs", params }}
          icon="school-outline"
          tone="green"
          title={t("data.cutoffs.title")}
          detail={t("data.cutoffs.detail")}
        />
        <EntryCard
          href={{ pathname: "/lookup/majors", params }}
          icon="reader-outline"
          tone="purple"
          title={t("data.majors.title")}
          detail={t("data.majors.detail")}
        />
      </View>
      <RankLookup
        pool={pool}
        onPoolChange={setPool}
        initial={{ score: profile?.score, rank: profile?.slipRank }}
      />
    </>
  );
}

export function DataScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  // The tab stays mounted, so a new result starts its lookups afresh.
  const result = [
    profile?.provinceCode,
    profile?.track,
    profile?.score,
    profile?.slipRank,
  ].join();
  return (
    <TabPage
      title={t("common.tabs.data")}
      subtitle={t("data.subtitle", { from: DATA_YEARS[0], to: LATEST_YEAR })}
    >
      <Lookups key={result} profile={profile} />
      <TextLink
        label={t("data.about.title")}
        onPress={() => router.push("/settings/data")}
        className="self-center"
      />
    </TabPage>
  );
}
