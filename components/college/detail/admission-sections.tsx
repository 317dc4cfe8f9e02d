import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PoolPicker } from "@/components/library/pool-picker";
import { ProfilePrompt } from "@/components/library/profile-prompt";
import { MenuGroup } from "@/components/ui/menu";
import { Section } from "@/components/ui/section";
import { Loaded } from "@/components/ui/states";
import { collegeRecord, scoresOfRank } from "@/db/reference/college-record";
import { useAdmissions } from "@/hooks/use-admissions";
import { useLocalQuery } from "@/hooks/use-database";
import { usePool } from "@/hooks/use-pool";
import { useProfile } from "@/hooks/use-profile";
import type { College } from "@/lib/admission/college";
import type { Pool } from "@/lib/admission/lines";
import { provinceOf } from "@/lib/admission/provinces";
import { judgeCollege } from "@/lib/admission/report/verdict";
import { standingOf } from "@/lib/admission/standing";
import {
  type CollegeRecord,
  ordinaryProgrammes,
} from "@/lib/library/college-record";
import { poolToLink } from "@/lib/lookup/pool";

import { LineRow } from "./line-row";
import { LinesCard } from "./lines-card";
import { VerdictCard } from "./verdict-card";

const PROGRAMMES_SHOWN = 5;

function Programmes({ record, pool }: { record: CollegeRecord; pool: Pool }) {
  const { t } = useTranslation();
  const programmes = ordinaryProgrammes(record);
  if (programmes.length === 0) return null;

  const params = {
    collegeId: record.college.id,
    ...poolToLink(pool),
  };
  return (
    <Section
      title={t("library.college.programmes")}
      action={{
        label: t("common.seeAll"),
        onPress: () => router.push({ pathname: "/lookup/majors", params }),
      }}
      className="mt-2"
    >
      <MenuGroup>
        {programmes
          .slice(0, PROGRAMMES_SHOWN)
          .map(({ id, name, note, lines }) => {
            const newest = lines.at(-1);
            return (
              newest && (
                <LineRow key={id} title={name} note={note} line={newest} />
              )
            );
          })}
      </MenuGroup>
    </Section>
  );
}

/** Everything on a college's page that depends on who is asking. */
export function AdmissionSections({ college }: { college: College }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const pool = usePool();
  const record = useLocalQuery(
    ["college-record", pool, college.id],
    pool && ((db) => collegeRecord(db, pool, college)),
  );
  const admissions = useAdmissions(profile, college.level);

  const judged =
    profile && admissions.data
      ? {
          verdict: judgeCollege(admissions.data, profile, college),
          rank: standingOf(admissions.data.scale, profile).rank,
        }
      : undefined;
  // The candidate is drawn on the chart only where the verdict could compare ranks too.
  const rank = judged?.verdict.item?.ratio ? judged.rank : null;
  const ownScores = useLocalQuery(
    ["scores-of-rank", pool, rank],
    pool && rank !== null ? (db) => scoresOfRank(db, pool, rank) : null,
  );

  return (
    <>
      {profile && (
        <Section title={t("library.chances")} className="mt-2">
          <Loaded query={{ ...admissions, data: judged }}>
            {(found) => <VerdictCard {...found} />}
          </Loaded>
        </Section>
      )}
      <Section
        title={t("library.lines.title")}
        aside={
          profile
            ? t("library.pool.candidates", {
                province: provinceOf(profile.provinceCode).name,
              })
            : undefined
        }
        className="mt-2"
      >
        <PoolPicker />
        {pool && (
          <Loaded query={record}>
            {(found) => <LinesCard record={found} ownScores={ownScores.data} />}
          </Loaded>
        )}
        {pool && <ProfilePrompt />}
      </Section>
      {pool && record.data && <Programmes record={record.data} pool={pool} />}
    </>
  );
}
