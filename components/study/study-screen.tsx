import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { CountdownCard } from "@/components/countdowns/countdown-card";
import { TabPage } from "@/components/layout/tab-page";
import { Section } from "@/components/ui/section";
import { Loaded } from "@/components/ui/states";
import { useCountdowns } from "@/hooks/use-countdowns";
import { useVocabulary } from "@/hooks/use-vocabulary";

import { ToolGrids } from "./tool-grids";
import { WordsCard } from "./words-card";

const NEAREST = 2;
const openCountdowns = () => router.push("/countdowns");

function NearestCountdowns() {
  const { t } = useTranslation();
  const coming = useCountdowns().data?.filter(({ days }) => days >= 0);
  if (!coming?.length) return null;
  return (
    <Section
      title={t("study.countdowns.nearest")}
      action={{ label: t("common.seeAll"), onPress: openCountdowns }}
    >
      {coming.slice(0, NEAREST).map((countdown) => (
        <CountdownCard
          key={countdown.id}
          countdown={countdown}
          onPress={openCountdowns}
        />
      ))}
    </Section>
  );
}

export function StudyScreen() {
  const { t } = useTranslation();
  const query = useVocabulary();
  return (
    <TabPage title={t("common.tabs.study")} subtitle={t("study.subtitle")}>
      <Loaded query={query}>
        {(vocabulary) => <WordsCard vocabulary={vocabulary} />}
      </Loaded>
      <NearestCountdowns />
      <ToolGrids />
    </TabPage>
  );
}
