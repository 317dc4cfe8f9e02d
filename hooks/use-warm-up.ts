import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { loadCollegeIndex } from "@/db/reference/college-index";
import { logFault } from "@/services/log";

import { COLLEGES_KEY } from "./use-colleges";
import { useDatabase } from "./use-database";

const PAUSE_MS = 300;

/** Prepares the college list and its search after launch, in short steps with room for taps between them. */
export function useWarmUp(): void {
  const db = useDatabase();
  const queries = useQueryClient();

  useEffect(() => {
    const steps = [
      async () =>
        queries.setQueryData(COLLEGES_KEY, await loadCollegeIndex(db)),
      async () => (await loadCollegeIndex(db)).nameSearch(),
      // The first search in pinyin works out how every name sounds.
      async () => (await loadCollegeIndex(db)).search("beida"),
    ];
    const timers = steps.map((step, index) =>
      setTimeout(
        () => step().catch((error: unknown) => logFault("warm-up", error)),
        PAUSE_MS * (index + 1),
      ),
    );
    return () => timers.forEach(clearTimeout);
  }, [db, queries]);
}
