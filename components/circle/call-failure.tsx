import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { NeedsNetwork } from "@/components/ui/states";

import { describeRefusal } from "./wording";

interface CallFailureProps {
  error: Error | null;
  onRetry: () => void;
  /** Stands in place of a screen's content, not beside it. */
  fullPage?: boolean;
}

/** "Needs network" with Retry, or the cause of a refusal. Nothing when there is no error. */
export function CallFailure({ error, onRetry, fullPage }: CallFailureProps) {
  const { t } = useTranslation();
  if (!error) return null;
  const cause = describeRefusal(t, error);
  return cause ? (
    <Notice kind="error" text={cause} />
  ) : (
    <NeedsNetwork inline={!fullPage} onRetry={onRetry} />
  );
}
