import { useEffect } from "react";

import { findTextFault, MAX_BODY, MAX_CAMPUS } from "@/lib/circle/text";
import { type DraftFields, useCircle } from "@/store/circle";

export const EMPTY_DRAFT: DraftFields = {
  body: "",
  category: null,
  rating: null,
  campus: null,
};

/** Text being written. It is stored at each keystroke, so it outlives a failed call, going back and a restart. */
export function useDraft(key: string, initial = EMPTY_DRAFT) {
  const saved = useCircle((state) => state.drafts[key]);
  const saveDraft = useCircle((state) => state.saveDraft);
  const dropDraft = useCircle((state) => state.dropDraft);
  const dropDraftIfBlank = useCircle((state) => state.dropDraftIfBlank);

  // A draft left with no text would only override `initial` the next time.
  useEffect(() => () => void dropDraftIfBlank(key), [dropDraftIfBlank, key]);

  const { body, category, rating, campus } = saved ?? initial;
  const fields = { body, category, rating, campus };
  const bodyFault = findTextFault(body, MAX_BODY);
  const campusFault = findTextFault(campus ?? "", MAX_CAMPUS);
  const isCampusUsable = campusFault === undefined || campusFault === "empty";
  const review =
    category && rating && isCampusUsable
      ? { category, rating, campus: campusFault ? null : campus }
      : null;

  return {
    id: saved?.id,
    fields,
    bodyFault,
    campusFault,
    /** The review's own fields, once they are complete. */
    review,
    isReady: !bodyFault && (!category || review !== null),
    change: (changes: Partial<DraftFields>) =>
      saveDraft(key, { ...fields, ...changes }),
    drop: () => dropDraft(key),
  };
}

export type DraftState = ReturnType<typeof useDraft>;
