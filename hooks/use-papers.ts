import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import type { Paper } from "@/api/contract/papers";
import { paperList } from "@/db/user/papers";
import {
  cachePaper,
  openCachedPaper,
  readShelf,
  uncachePaper,
} from "@/services/paper-shelf";
import { startDownload } from "@/store/downloads";

import { useDatabase, useLocalMutation, useLocalQuery } from "./use-database";
import { useServices } from "./use-services";

const ON_DEVICE = ["papers"];
const ON_SERVER = ["paper-list"];

/** The system evicts files without telling the app, so a screen looks again whenever it comes to the front. */
function useEvictionCheck() {
  const queries = useQueryClient();
  useFocusEffect(
    useCallback(
      () => void queries.invalidateQueries({ queryKey: ON_DEVICE }),
      [queries],
    ),
  );
}

/** The stored list, shown at once, and the call that brings it up to date. */
export function useShelf() {
  const db = useDatabase();
  const { remote } = useServices();
  const queries = useQueryClient();
  useEvictionCheck();
  const shelf = useLocalQuery(ON_DEVICE, readShelf);
  const refresh = useQuery({
    queryKey: ON_SERVER,
    async queryFn() {
      await paperList.write(db, await remote.papers.list());
      // A first read that is still running would be reused, and miss the new list.
      await queries.cancelQueries({ queryKey: ON_DEVICE, exact: true });
      await queries.invalidateQueries({ queryKey: ON_DEVICE, exact: true });
      return null;
    },
  });

  return { shelf, refresh };
}

export function useCachedPaper(id: string) {
  useEvictionCheck();
  return useLocalQuery([...ON_DEVICE, id], (db) => openCachedPaper(db, id));
}

export const useUncachePaper = () => useLocalMutation(ON_DEVICE, uncachePaper);

export function useDownloadPaper() {
  const db = useDatabase();
  const { remote } = useServices();
  const queries = useQueryClient();
  return (paper: Paper) =>
    startDownload(paper.id, (options) =>
      cachePaper(db, remote.papers, paper, options).then(
        () => queries.invalidateQueries({ queryKey: ON_DEVICE }),
        (error: unknown) => {
          // The file may have been replaced since it was listed, and a retry needs its new hash.
          if (!options.signal?.aborted)
            void queries.invalidateQueries({ queryKey: ON_SERVER });
          throw error;
        },
      ),
    );
}
