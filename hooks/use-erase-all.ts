import {
  type QueryClient,
  useMutation,
  useQueryClient,
} from "@tanstack/react-query";

import { eraseUserTables } from "@/db/user/erase";
import { clearSharedImages } from "@/services/share-image";
import { useAiConsent } from "@/store/ai-consent";
import { clearDownloads } from "@/store/downloads";
import { stopLiveAnswers } from "@/store/live-answers";
import { resetPersistedStores } from "@/store/persisted";
import { reloadProfile } from "@/store/profile";
import { forgetSession } from "@/store/session";

import { useDatabase } from "./use-database";
import { useServices } from "./use-services";

/** Resolves once the calling mutation is the only one that runs. */
function otherMutationsEnded(queries: QueryClient): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = queries.getMutationCache().subscribe(check);
    function check() {
      if (queries.isMutating() > 1) return;
      unsubscribe();
      resolve();
    }
    check();
  });
}

/** "Delete all local data": leaves the app as it is on first launch. After a failure it can be run again. */
export function useEraseAll() {
  const db = useDatabase();
  const { remote } = useServices();
  const queries = useQueryClient();

  return useMutation({
    async mutationFn() {
      // Work in flight ends first, or it would write its result into the emptied app.
      useAiConsent.getState().withdraw();
      await Promise.all([stopLiveAnswers(), clearDownloads()]);
      await otherMutationsEnded(queries);

      clearSharedImages();
      await forgetSession(remote);
      await eraseUserTables(db);
      await reloadProfile(db);
      // The agreement goes with the stores, so every screen gives way to the welcome.
      resetPersistedStores();
      queries.clear();
    },
  });
}
