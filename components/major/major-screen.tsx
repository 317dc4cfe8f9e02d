import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CollegeRow } from "@/components/college/college-row";
import { Page } from "@/components/layout/page";
import { BandBasis } from "@/components/library/band-basis";
import { OutcomePill } from "@/components/library/outcome-pill";
import { ProfilePrompt } from "@/components/library/profile-prompt";
import { Card } from "@/components/ui/card";
import { LongList } from "@/components/ui/long-list";
import { Section } from "@/components/ui/section";
import { Segments } from "@/components/ui/segments";
import { EmptyState, Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { BAND_TONES } from "@/constants/theme";
import { majorDetail } from "@/db/reference/majors";
import { useLocalQuery } from "@/hooks/use-database";
import { useOfferings } from "@/hooks/use-offerings";
import { usePool } from "@/hooks/use-pool";
import { useProfile } from "@/hooks/use-profile";
import type { MajorDetail } from "@/lib/admission/major";
import { provinceOf } from "@/lib/admission/provinces";
import { type Band, BANDS } from "@/lib/admission/report/bands";
import type { Offering } from "@/lib/library/offerings";
import { poolToLink } from "@/lib/lookup/pool";
import { describePastLine } from "@/lib/sharing/shared-report";

import { MajorAbout } from "./major-about";

const LIST_PADDING = { padding: 16, paddingBottom: 32 };
const FOLLOW_NO_ROW = { disabled: true };

function OfferingRow({
  college,
  verdict,
  majorName,
  hasProfile,
}: Offering & { majorName: string; hasProfile: boolean }) {
  const { t } = useTranslation();
  if (!verdict) return <CollegeRow college={college} plain={hasProfile} />;

  const details = verdict.lines.map((line) => describePastLine(t, line));
  if (verdict.name !== majorName)
    details.push(t("library.major.admittedAs", { name: verdict.name }));
  return (
    <CollegeRow
      plain
      college={college}
      detail={details.join("\n")}
      aside={<OutcomePill outcome={verdict.outcome} />}
    />
  );
}

function MajorPage({ major }: { major: MajorDetail }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const pool = usePool();
  const offerings = useOfferings(major);
  const [band, setBand] = useState<Band | "all">("all");

  const all = offerings.data ?? [];
  const inBand = (wanted: Band) =>
    all.filter(({ verdict }) => verdict?.outcome === wanted);
  const bands = BANDS.map((value) => ({
    value,
    label: t(`terms.band.${value}`),
    count: inBand(value).length,
    tone: BAND_TONES[value],
  })).filter(({ count }) => count > 0);
  const listed = band === "all" ? all : inBand(band);
  const params = {
    majorCode: major.code,
    ...poolToLink(pool),
  };
  const order = !profile
    ? "byFame"
    : bands.length > 0
      ? "byReach"
      : "noneInReach";

  const header = (
    <View className="gap-3 pb-3">
      <MajorAbout major={major} />
      <Section
        title={t("library.major.colleges")}
        action={
          all.length > 0
            ? {
                label: t("library.major.scores"),
                onPress: () =>
                  router.push({ pathname: "/lookup/majors", params }),
              }
            : undefined
        }
        className="mt-2"
      >
        {all.length > 0 && (
          <>
            <View className="-mt-1.5">
              <Text variant="caption" color="muted">
                {t(`library.major.${order}`, {
                  total: all.length,
                  province: pool && provinceOf(pool.provinceCode).name,
                })}
              </Text>
              <BandBasis />
            </View>
            <ProfilePrompt />
          </>
        )}
        {bands.length > 0 && (
          <Segments<Band | "all">
            label={t("terms.glossary.bands.name")}
            options={[{ value: "all", label: t("common.all") }, ...bands]}
            value={band}
            onChange={setBand}
          />
        )}
      </Section>
    </View>
  );

  return (
    <LongList
      data={listed}
      contentContainerStyle={LIST_PADDING}
      maintainVisibleContentPosition={FOLLOW_NO_ROW}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <View
          className={`overflow-hidden bg-card ${index === 0 ? "rounded-t-2xl" : "border-t border-field"} ${index === listed.length - 1 ? "rounded-b-2xl" : ""}`}
        >
          <OfferingRow
            {...item}
            majorName={major.name}
            hasProfile={profile !== null}
          />
        </View>
      )}
      ListEmptyComponent={
        <Card flush>
          <Loaded query={offerings}>
            {() => (
              <EmptyState
                icon="school-outline"
                title={t("library.major.noColleges")}
                hint={t("library.major.noCollegesHint")}
              />
            )}
          </Loaded>
        </Card>
      }
    />
  );
}

export function MajorScreen({ code }: { code: string }) {
  const { t } = useTranslation();
  const major = useLocalQuery(["major", code], (db) => majorDetail(db, code));
  return (
    <Page title={major.data?.name ?? t("library.majors.title")} scroll={false}>
      <Loaded query={major}>
        {(found) =>
          found ? (
            <MajorPage major={found} />
          ) : (
            <EmptyState
              icon="albums-outline"
              title={t("library.majors.none")}
              hint={t("common.notFound.hint")}
              action={{
                label: t("library.majors.browse"),
                onPress: () => router.replace("/majors"),
              }}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
