import { useIsMutating, useMutation } from "@tanstack/react-query";

import type { EssayRequest } from "@/api/contract/ai";
import {
  deleteEssay,
  listEssays,
  readEssay,
  saveEssay,
} from "@/db/user/essays";
import { useAiConsent } from "@/store/ai-consent";

import { useLocalMutation, useLocalQuery } from "./use-database";
import { useProPass } from "./use-pro-pass";
import { useServices } from "./use-services";

const ESSAYS = ["essays"];
const GRADING = ["grade-essay"];

export const useEssays = () => useLocalQuery(ESSAYS, listEssays);
export const useEssay = (id: number) =>
  useLocalQuery([...ESSAYS, id], (db) => readEssay(db, id));
export const useDeleteEssay = () => useLocalMutation(ESSAYS, deleteEssay);

/** Grades an essay and stores the result, even if the user leaves the screen meanwhile. Withdrawing consent ends the call. */
export function useGradeEssay() {
  const { remote } = useServices();
  const { passIfAny } = useProPass();
  const save = useLocalMutation(ESSAYS, saveEssay);
  const { mutate, error } = useMutation({
    mutationKey: GRADING,
    async mutationFn(request: EssayRequest) {
      const controller = new AbortController();
      const unsubscribe = useAiConsent.subscribe(({ granted }) => {
        if (!granted) controller.abort();
      });
      const grade = await remote.ai
        .gradeEssay(request, {
          pass: await passIfAny(),
          signal: controller.signal,
        })
        .finally(unsubscribe);
      return save.mutateAsync({
        ...request,
        ...grade,
        createdAt: new Date().toISOString(),
      });
    },
  });
  return {
    grade: mutate,
    isGrading: useIsMutating({ mutationKey: GRADING }) > 0,
    // A failed save has had its own toast.
    failure: error === save.error ? null : error,
  };
}
