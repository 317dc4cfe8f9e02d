import { useTranslation } from "react-i18next";

import {
  deleteCountdown,
  readCountdownChanges,
  saveCountdown,
} from "@/db/user/countdowns";
import { arrangeCountdowns } from "@/lib/study/countdowns";

import { useLocalMutation, useLocalQuery } from "./use-database";
import { useNow } from "./use-now";

const COUNTDOWNS = ["countdowns"];

export function useCountdowns() {
  const { t } = useTranslation();
  const now = useNow();
  const { data, isError, refetch } = useLocalQuery(
    COUNTDOWNS,
    readCountdownChanges,
  );
  return { data: data && arrangeCountdowns(t, data, now), isError, refetch };
}

export const useSaveCountdown = () =>
  useLocalMutation(COUNTDOWNS, saveCountdown);
export const useDeleteCountdown = () =>
  useLocalMutation(COUNTDOWNS, deleteCountdown);
