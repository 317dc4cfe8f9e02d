import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { useCandidateIn, useChosenPool } from "@/hooks/use-pool";
import { DATA_YEARS } from "@/lib/admission/years";
import { poolFromLink } from "@/lib/lookup/pool";

import { RankLookup } from "./rank-lookup";

export function RankScreen() {
  const { t } = useTranslation();
  const link = useLocalSearchParams();
  const [pool, setPool] = useChosenPool(poolFromLink(link));
  const { profile } = useCandidateIn(pool);
  const year = DATA_YEARS.find((each) => String(each) === link.year);
  const figures = link.score
    ? { score: String(link.score) }
    : { score: profile?.score, rank: profile?.slipRank };

  return (
    <Page title={t("data.rank.title")}>
      <RankLookup
        pool={pool}
        onPoolChange={setPool}
        initial={{ year, ...figures }}
      />
    </Page>
  );
}
