import { randomUUID } from "expo-crypto";
import omitBy from "lodash/omitBy";

import type { Post } from "@/api/contract/circle";

import { createPersistedStore } from "./persisted";

export type DraftFields = Pick<Post, "body" | "category" | "rating" | "campus">;

/** Its id becomes the post's, so however often it is sent it makes one post. */
type Draft = DraftFields & { id: string };

interface CircleState {
  collegeId: string | null;
  /** By what each is for: a college's feed, a thread, or a post being edited. */
  drafts: Record<string, Draft>;
}

const INITIAL: CircleState = { collegeId: null, drafts: {} };

export const useCircle = createPersistedStore("circle", INITIAL, (set, get) => {
  const dropDrafts = (isDropped: (draft: Draft, key: string) => boolean) =>
    set({ drafts: omitBy(get().drafts, isDropped) });

  return {
    chooseCollege: (collegeId: string) => set({ collegeId }),

    saveDraft(key: string, fields: DraftFields) {
      const { drafts } = get();
      // An emptied text starts a new post, which must not overwrite one that got through unnoticed.
      const id = (fields.body && drafts[key]?.id) || randomUUID();
      set({ drafts: { ...drafts, [key]: { ...fields, id } } });
    },

    dropDraft: (key: string) => dropDrafts((_, candidate) => candidate === key),

    dropDraftIfBlank: (key: string) =>
      dropDrafts(
        ({ body }, candidate) => candidate === key && body.trim() === "",
      ),

    /** Drops the drafts that turn out to have been posted, though their call timed out. */
    dropPostedDrafts: (posts: Post[]) =>
      dropDrafts((draft) =>
        posts.some(
          ({ id, body }) => id === draft.id && body === draft.body.trim(),
        ),
      ),

    dropAllDrafts: () => set({ drafts: {} }),
  };
});
