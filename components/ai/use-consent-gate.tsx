import { useState } from "react";

import { useAiConsent } from "@/store/ai-consent";

import { ConsentNote } from "./consent-note";

/** `withConsent` runs an action at once, or when the note is accepted, and never if it is declined. Draw `consentNote` once. */
export function useConsentGate() {
  const granted = useAiConsent((consent) => consent.granted);
  const grant = useAiConsent((consent) => consent.grant);
  const [waiting, setWaiting] = useState<{ action?: () => void } | null>(null);

  function withConsent(action?: () => void) {
    if (granted) action?.();
    else setWaiting({ action });
  }

  function accept() {
    grant();
    setWaiting(null);
    waiting?.action?.();
  }

  return {
    withConsent,
    consentNote: (
      <ConsentNote
        open={waiting !== null}
        onAccept={accept}
        onDecline={() => setWaiting(null)}
      />
    ),
  };
}
