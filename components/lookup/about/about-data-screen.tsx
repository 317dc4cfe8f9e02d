import sumBy from "lodash/sumBy";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Page } from "@/components/layout/page";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { listCoverage } from "@/db/reference/data-info";
import { useDataInfo } from "@/hooks/use-data-info";
import { useLocalQuery } from "@/hooks/use-database";
import { useSources } from "@/hooks/use-sources";
import {
  type Coverage,
  type DataGap,
  knownGaps,
} from "@/lib/admission/coverage";
import { PROVINCES } from "@/lib/admission/provinces";
import { DATA_YEARS, LATEST_YEAR } from "@/lib/admission/years";
import { formatCount, joinFacts } from "@/lib/format";

import { CoverageCard } from "./coverage-card";

function Entry({ title, text }: { title: string; text: string }) {
  return (
    <View className="gap-0.5 px-4 py-3">
      <Text strong>{title}</Text>
      <Text selectable variant="caption" color="muted">
        {text}
      </Text>
    </View>
  );
}

function Summary({ coverage }: { coverage: readonly Coverage[] }) {
  const { t } = useTranslation();
  return (
    <Loaded query={useDataInfo()}>
      {({ version, planYear }) => (
        <MenuGroup>
          <MenuRow label={t("data.about.version")} value={version} />
          <MenuRow
            label={t("data.about.years")}
            value={`${DATA_YEARS[0]}–${LATEST_YEAR}`}
          />
          <MenuRow
            label={t("data.about.plan")}
            value={t("library.fact.planYear", { year: planYear })}
          />
          <MenuRow
            label={t("data.about.provinces")}
            value={String(
              new Set(coverage.map(({ provinceCode }) => provinceCode)).size,
            )}
          />
          <MenuRow
            label={t("data.topic.collegeLines")}
            value={formatCount(sumBy(coverage, "collegeLines"))}
          />
          <MenuRow
            label={t("data.topic.majorLines")}
            value={formatCount(sumBy(coverage, "majorLines"))}
          />
        </MenuGroup>
      )}
    </Loaded>
  );
}

function Gaps({ coverage }: { coverage: readonly Coverage[] }) {
  const { t } = useTranslation();
  const provincesByGap = new Map<DataGap, string[]>();
  for (const province of PROVINCES) {
    for (const gap of knownGaps(province, coverage))
      provincesByGap.set(gap, [
        ...(provincesByGap.get(gap) ?? []),
        province.name,
      ]);
  }
  return (
    <MenuGroup>
      <Entry
        title={t("data.about.everywhere")}
        text={t("data.about.everywhereGaps")}
      />
      {[...provincesByGap].map(([gap, names]) => (
        <Entry key={gap} title={t(`data.gap.${gap}`)} text={names.join("、")} />
      ))}
    </MenuGroup>
  );
}

function Credits() {
  const { t } = useTranslation();
  return (
    <Loaded query={useSources()}>
      {(sources) => (
        <MenuGroup>
          {sources.map(({ id, credit, licence, provides }) => (
            <Entry
              key={id}
              title={joinFacts(
                ...provides.map((topic) => t(`data.topic.${topic}`)),
              )}
              text={`${credit}\n${joinFacts(id, licence ?? t("data.about.noLicence"))}`}
            />
          ))}
        </MenuGroup>
      )}
    </Loaded>
  );
}

export function AboutDataScreen() {
  const { t } = useTranslation();
  const coverage = useLocalQuery(["coverage"], listCoverage);
  return (
    <Page title={t("data.about.title")}>
      <Notice text={t("data.about.caveat")} />
      <Loaded query={coverage}>
        {(rows) => (
          <>
            <Summary coverage={rows} />
            <Section title={t("data.about.coverage")} className="mt-2">
              <CoverageCard coverage={rows} />
            </Section>
            <Section title={t("data.about.gaps")} className="mt-2">
              <Gaps coverage={rows} />
            </Section>
            <Section title={t("data.about.credits")} className="mt-2">
              <Credits />
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}
