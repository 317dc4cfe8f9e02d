import type { RatingSummary } from "@/api/contract/circle";
import { RemoteError } from "@/api/remote-error";
import type { TextFault } from "@/lib/circle/text";
import type { Translate } from "@/lib/i18n";

/** An empty field is not an error yet: its button is simply off. */
export function describeTextFault(
  t: Translate,
  fault: TextFault | undefined,
  max: number,
): string | undefined {
  return fault && fault !== "empty"
    ? t(`circle.fault.${fault}`, { max })
    : undefined;
}

function describeWait(t: Translate, seconds: number): string {
  if (seconds <= 60) return t("circle.wait.seconds", { n: seconds });
  if (seconds <= 3600)
    return t("circle.wait.minutes", { n: Math.ceil(seconds / 60) });
  return t("circle.wait.hours", { n: Math.ceil(seconds / 3600) });
}

/** Why the server said no, or nothing if it was not reached. */
export function describeRefusal(
  t: Translate,
  error: Error,
): string | undefined {
  if (!(error instanceof RemoteError) || error.code === "needsNetwork")
    return undefined;
  switch (error.code) {
    case "rateLimited":
      return describeWait(t, error.retryAfterSeconds ?? 60);
    case "blockedWord":
      return t("circle.refused.blockedWord", { word: error.detail });
    case "wrongCode":
    case "mobileRequired":
    case "mobileTaken":
    case "notFound":
    case "signedOut":
      return t(`circle.refused.${error.code}`);
    default:
      return t("circle.refused.other");
  }
}

export function formatAverage({ average }: RatingSummary): string {
  return (Math.round(average * 10) / 10).toFixed(1);
}
