import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { goBack, Page } from "@/components/layout/page";
import { Button } from "@/components/ui/button";
import { Loaded } from "@/components/ui/states";
import { useAdmissions, useScale } from "@/hooks/use-admissions";
import { useDraft } from "@/hooks/use-draft";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { useSaveProfile } from "@/hooks/use-profile";
import { useStartReport } from "@/hooks/use-reports";
import { standingOf } from "@/lib/admission/standing";
import { originOf, profileOf, STEPS } from "@/lib/flow/draft";

import { DoubtfulRankSheet } from "./doubtful-rank-sheet";
import { OriginStep } from "./origin-step";
import { PrioritiesStep } from "./priorities-step";
import { ReviewStep } from "./review-step";
import { ScoreStep } from "./score-step";
import { StepBar, StepQuestion } from "./step-bar";

export function FlowScreen() {
  const { t } = useTranslation();
  const { draft, change, finish } = useDraft();
  const [queryingRank, setQueryingRank] = useState(false);
  const saveProfile = useSaveProfile();
  const startReport = useStartReport();

  const { step } = draft;
  const origin = originOf(draft);
  const profile = profileOf(draft);
  const scale = useScale(origin?.provinceCode, origin?.track);
  const standing =
    profile && scale.data ? standingOf(scale.data, profile) : null;
  // Not while the score is being typed: "6" and "60" would load the vocational lines.
  const admissions = useAdmissions(
    step === "priorities" || step === "review" ? profile : null,
  );

  function move(by: 1 | -1) {
    const target = STEPS[STEPS.indexOf(step) + by];
    setQueryingRank(false);
    if (target) change({ ...draft, step: target });
    else goBack();
  }

  async function generate() {
    if (!profile || !(await startReport(profile))) return;
    router.replace("/report");
    saveProfile.mutate(profile);
    finish();
  }

  function next() {
    if (step === "review") void generate();
    else if (step === "score" && standing?.slipDoubtful) setQueryingRank(true);
    else move(1);
  }

  useHardwareBack(step !== "origin", () => move(-1));

  const skipping = step === "priorities" && profile?.priorities.length === 0;
  const action = step === "review" ? "generate" : skipping ? "skip" : "next";

  return (
    <Page
      // Each step starts at its top.
      key={step}
      title={t("flow.title")}
      onBack={() => move(-1)}
      top={<StepBar step={step} />}
      footer={
        <Button
          large
          label={t(`flow.${action}`)}
          disabled={!(step === "origin" ? origin : standing)}
          onPress={next}
        />
      }
    >
      <StepQuestion step={step} />
      {step === "origin" && <OriginStep draft={draft} onChange={change} />}
      {step === "score" && origin && (
        <Loaded query={scale}>
          {(loaded) => (
            <ScoreStep
              draft={draft}
              onChange={change}
              origin={origin}
              scale={loaded}
            />
          )}
        </Loaded>
      )}
      {step === "priorities" && profile && (
        <PrioritiesStep
          draft={draft}
          onChange={change}
          profile={profile}
          admissions={admissions.data}
        />
      )}
      {step === "review" && profile && standing && (
        <ReviewStep
          profile={profile}
          standing={standing}
          onEdit={(target) => change({ ...draft, step: target })}
        />
      )}
      {profile && standing && (
        <DoubtfulRankSheet
          open={queryingRank}
          profile={profile}
          standing={standing}
          onClose={() => setQueryingRank(false)}
          onConfirm={() => move(1)}
        />
      )}
    </Page>
  );
}
