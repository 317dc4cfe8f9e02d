import { useTranslation } from "react-i18next";

import { Card, Divider } from "@/components/ui/card";
import { ChoiceGrid } from "@/components/ui/choice-grid";
import { Section } from "@/components/ui/section";
import { Term } from "@/components/ui/term";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { provinceOf } from "@/lib/admission/provinces";
import { type Scale, standingOf } from "@/lib/admission/standing";
import { answer, type Origin, typeScore } from "@/lib/flow/draft";
import { describeRankFault, describeScoreFault } from "@/lib/input/faults";
import { readRank, readScore } from "@/lib/input/whole-number";

import { RankEstimate } from "./rank-estimate";
import type { StepProps } from "./step-bar";

const LINE_ANSWERS = { above: true, under: false, unknown: undefined };
const LINE_CHOICES = ["above", "under", "unknown"] as const;

function LineQuestion({
  draft,
  onChange,
  year,
  lineScore,
}: StepProps & { year: number; lineScore: number }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Section title={t("flow.score.line.question")}>
        <Text variant="detail" color="muted">
          {t("flow.score.line.why", { year, score: lineScore })}
        </Text>
        <ChoiceGrid
          label={t("flow.score.line.question")}
          columns={LINE_CHOICES.length}
          options={LINE_CHOICES.map((value) => ({
            value,
            label: t(`flow.score.line.${value}`),
          }))}
          selected={LINE_CHOICES.filter(
            (choice) => LINE_ANSWERS[choice] === draft.answers.aboveLine,
          )}
          onPress={(choice) =>
            onChange(answer(draft, { aboveLine: LINE_ANSWERS[choice] }))
          }
        />
      </Section>
    </Card>
  );
}

export function ScoreStep({
  draft,
  onChange,
  origin,
  scale,
}: StepProps & { origin: Origin; scale: Scale }) {
  const { t } = useTranslation();
  const province = provinceOf(origin.provinceCode);
  const score = readScore(draft.scoreText, province.maxScore);
  const rank = readRank(draft.rankText);
  const standing = score.fault
    ? null
    : standingOf(scale, {
        score: score.value,
        slipRank: rank.value,
        aboveLine: draft.answers.aboveLine,
      });
  const equal = standing?.source === "slip" ? standing.equalScore : null;

  return (
    <>
      <Card className="gap-4">
        <TextField
          large
          autoFocus={draft.scoreText === ""}
          inputMode="numeric"
          label={t("flow.score.label")}
          suffix={t("flow.score.outOf", { max: province.maxScore })}
          value={draft.scoreText}
          onChangeText={(text) => onChange(typeScore(draft, text))}
          error={describeScoreFault(t, score.fault, province)}
        />
        {standing && (
          <>
            <Divider />
            <RankEstimate standing={standing} province={province} />
          </>
        )}
      </Card>

      {standing && standing.estimate.kind !== "noTable" && (
        <Card>
          <Section
            title={t("flow.score.slip")}
            aside={t("flow.score.optional")}
          >
            <Text variant="detail" color="muted">
              {t("flow.score.slipWhy")}
            </Text>
            <TextField
              hideLabel
              clearable
              inputMode="numeric"
              icon="document-text-outline"
              label={t("flow.score.slip")}
              placeholder={t("flow.score.slipPlaceholder")}
              value={draft.rankText}
              onChangeText={(rankText) => onChange({ ...draft, rankText })}
              error={describeRankFault(t, rank.fault)}
            />
            {equal && (
              <Term
                term="equalScore"
                color="blue"
                label={t(
                  equal.inTopRow
                    ? "flow.score.equalsOrMore"
                    : "flow.score.equals",
                  { year: standing.year, score: equal.score },
                )}
              />
            )}
          </Section>
        </Card>
      )}

      {standing?.line &&
        (standing.line.near || draft.answers.aboveLine !== undefined) && (
          <LineQuestion
            draft={draft}
            onChange={onChange}
            year={standing.year}
            lineScore={standing.line.score}
          />
        )}
    </>
  );
}
