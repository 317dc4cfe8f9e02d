import { LEGAL_DATE } from "@/lib/legal/edition";

import { createPersistedStore } from "./persisted";

export const useAgreement = createPersistedStore(
  "agreement",
  {
    /** The date of the legal pages that the user agreed to. */
    agreedTo: null as string | null,
  },
  (set) => ({
    agree: () => set({ agreedTo: LEGAL_DATE }),
  }),
);

export function useHasAgreed(): boolean {
  return useAgreement(({ agreedTo }) => agreedTo === LEGAL_DATE);
}
