import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { PRIORITY_KEYS } from "@/lib/admission/priorities";
import type { Profile } from "@/lib/admission/profile";
import type { Admissions } from "@/lib/admission/report/admissions";
import { countMatches } from "@/lib/admission/report/browse";
import { setPriority } from "@/lib/flow/draft";

import { PriorityCard } from "./priority-card";
import type { StepProps } from "./step-bar";

interface PrioritiesStepProps extends StepProps {
  profile: Profile;
  /** The counts appear once this has loaded; choosing need not wait. */
  admissions: Admissions | undefined;
}

export function PrioritiesStep({
  draft,
  onChange,
  profile,
  admissions,
}: PrioritiesStepProps) {
  const { t } = useTranslation();
  const matches = admissions && countMatches(admissions, profile);
  const counted = matches?.total ? matches : undefined;

  return (
    <>
      {counted && (
        <Notice text={t("flow.priorities.inReach", { total: counted.total })} />
      )}
      {PRIORITY_KEYS.map((key) => (
        <PriorityCard
          key={key}
          kind={key}
          priority={profile.priorities.find((priority) => priority.key === key)}
          count={(values) => counted?.of(key, values)}
          onChange={(change) => onChange(setPriority(draft, key, change))}
        />
      ))}
    </>
  );
}
