import { useTranslation } from "react-i18next";

import { RemoteError, type RemoteErrorCode } from "@/api/remote-error";
import { Notice } from "@/components/ui/notice";
import { TextLink } from "@/components/ui/section";
import { NeedsNetwork } from "@/components/ui/states";

interface AiFailureProps {
  /** What an AI call rejected with, or its code. */
  error: Error | RemoteErrorCode;
  onRetry: () => void;
}

export function AiFailure({ error, onRetry }: AiFailureProps) {
  const { t } = useTranslation();
  const cause = error instanceof RemoteError ? error.code : error;
  if (cause !== "budgetSpent" && cause !== "purchaseRefused")
    return <NeedsNetwork inline onRetry={onRetry} />;
  return (
    <Notice
      kind="warning"
      title={t(`ai.${cause}.title`)}
      text={t(`ai.${cause}.text`)}
    >
      <TextLink
        label={t("common.retry")}
        onPress={onRetry}
        className="-my-2 self-start"
      />
    </Notice>
  );
}
