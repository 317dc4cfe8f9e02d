import sortBy from "lodash/sortBy";
import { useTranslation } from "react-i18next";

import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { Notice } from "@/components/ui/notice";
import { describeChoice, PRIORITY_KEYS } from "@/lib/admission/priorities";
import type { Profile } from "@/lib/admission/profile";
import { describeRankSource } from "@/lib/admission/report/describe";
import type { Standing } from "@/lib/admission/standing";
import {
  describeOrigin,
  describeRank,
  describeSubjects,
} from "@/lib/flow/describe-profile";
import type { Step } from "@/lib/flow/draft";
import { joinFacts } from "@/lib/format";

import { PRIORITY_ICONS } from "./priority-card";

interface ReviewStepProps {
  profile: Profile;
  standing: Standing;
  onEdit: (step: Step) => void;
}

export function ReviewStep({ profile, standing, onEdit }: ReviewStepProps) {
  const { t } = useTranslation();
  const priorities = sortBy(profile.priorities, ({ key }) =>
    PRIORITY_KEYS.indexOf(key),
  );

  return (
    <>
      <MenuGroup title={t("flow.review.candidate")}>
        <MenuRow
          label={t("flow.origin.name")}
          value={describeOrigin(t, profile)}
          onPress={() => onEdit("origin")}
        />
        <MenuRow
          label={t("flow.origin.subjects")}
          value={describeSubjects(t, profile)}
          onPress={() => onEdit("origin")}
        />
        <MenuRow
          label={t("terms.score")}
          value={t("terms.scoreValue", { score: profile.score })}
          onPress={() => onEdit("score")}
        />
        <MenuRow
          label={t("terms.rank")}
          detail={describeRankSource(t, standing)}
          value={describeRank(standing)}
          onPress={() => onEdit("score")}
        />
      </MenuGroup>
      <MenuGroup title={t("flow.priorities.name")}>
        {priorities.length === 0 && (
          <MenuRow
            label={t("flow.review.noPriorities")}
            detail={t("flow.review.noPrioritiesHint")}
            onPress={() => onEdit("priorities")}
          />
        )}
        {priorities.map(({ key, values, weight }) => (
          <MenuRow
            key={key}
            {...PRIORITY_ICONS[key]}
            label={t(`advice.priority.${key}`)}
            detail={joinFacts(
              ...values.map((value) => describeChoice(t, key, value)),
            )}
            value={t(`flow.weight.${weight}`)}
            onPress={() => onEdit("priorities")}
          />
        ))}
      </MenuGroup>
      <Notice kind="success" text={t("flow.review.private")} />
    </>
  );
}
