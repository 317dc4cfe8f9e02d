import xor from "lodash/xor";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { ChoiceGrid } from "@/components/ui/choice-grid";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { ProvinceGrid } from "@/components/ui/province-picker";
import { Section } from "@/components/ui/section";
import { Term } from "@/components/ui/term";
import { ELECTED_COUNT, electivesFor } from "@/lib/admission/electives";
import { type Province, provinceOf } from "@/lib/admission/provinces";
import type { Subject } from "@/lib/admission/subjects";
import { type Track, tracksIn } from "@/lib/admission/tracks";
import { answer } from "@/lib/flow/draft";

import type { StepProps } from "./step-bar";

function SubjectsCard({
  draft,
  onChange,
  province,
  track,
}: StepProps & { province: Province; track: Track }) {
  const { t } = useTranslation();
  const { fixed, options } = electivesFor(province, track);
  const picked = (draft.answers.subjects ?? []).filter((subject) =>
    options.includes(subject),
  );
  const needed = ELECTED_COUNT - fixed.length;

  function choose(subjects: Subject[], subjectsUnknown: boolean) {
    onChange(
      answer(
        { ...draft, subjectsUnknown },
        { subjects: [...fixed, ...subjects] },
      ),
    );
  }

  return (
    <Card>
      <Section
        title={t(
          fixed.length > 0
            ? "flow.origin.otherSubjects"
            : "flow.origin.subjects",
        )}
        aside={t("flow.origin.picked", { picked: picked.length, needed })}
      >
        <ChoiceGrid
          multiple
          label={t("flow.origin.subjects")}
          columns={options.length === 4 ? 2 : 3}
          options={options.map((value) => ({
            value,
            label: t(`terms.subject.${value}`),
          }))}
          selected={picked}
          // One too many replaces the earliest pick.
          onPress={(subject) =>
            choose(xor(picked, [subject]).slice(-needed), false)
          }
        />
        <ChipGroup>
          <Chip
            label={t("flow.origin.subjectsUnknown")}
            selected={draft.subjectsUnknown}
            onPress={() => choose([], !draft.subjectsUnknown)}
          />
        </ChipGroup>
      </Section>
    </Card>
  );
}

export function OriginStep({ draft, onChange }: StepProps) {
  const { t } = useTranslation();
  const [changingProvince, setChangingProvince] = useState(false);
  const { provinceCode, track, year } = draft.answers;

  if (!provinceCode || changingProvince) {
    return (
      <Card>
        <ProvinceGrid
          selected={[provinceCode ?? null]}
          onPress={(code) => {
            onChange(answer(draft, { provinceCode: code }));
            setChangingProvince(false);
          }}
        />
      </Card>
    );
  }

  const province = provinceOf(provinceCode);
  const tracks = tracksIn(province, year);
  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="location"
          label={province.name}
          value={t("flow.origin.changeProvince")}
          onPress={() => setChangingProvince(true)}
        />
      </MenuGroup>
      <Card>
        <Section
          title={t("terms.glossary.track.name")}
          aside={t("flow.origin.exam", { year })}
        >
          <ChoiceGrid
            label={t("terms.glossary.track.name")}
            columns={tracks.length}
            options={tracks.map((value) => ({
              value,
              label: t(`terms.track.${value}`),
            }))}
            selected={[track ?? null]}
            onPress={(value) => onChange(answer(draft, { track: value }))}
          />
          <Term
            term="track"
            label={t(
              tracks.length > 1
                ? "flow.origin.twoTracks"
                : "flow.origin.oneTrack",
            )}
          />
        </Section>
      </Card>
      {track && (
        <SubjectsCard
          draft={draft}
          onChange={onChange}
          province={province}
          track={track}
        />
      )}
    </>
  );
}
