import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";

import { loadAdmissions } from "@/db/reference/admissions";
import { dataInfo } from "@/db/reference/data-info";
import {
  deleteSavedReport,
  editSavedReport,
  listSavedReports,
  readSavedReport,
  type ReportRecord,
  saveReport,
} from "@/db/user/reports";
import type { Level } from "@/lib/admission/college";
import type { Profile } from "@/lib/admission/profile";
import { buildReport } from "@/lib/admission/report/build";
import type { Report } from "@/lib/admission/report/report";
import { describeOrigin } from "@/lib/flow/describe-profile";
import { joinFacts } from "@/lib/format";
import { isReadOnly } from "@/lib/pro/quota";
import { logFault } from "@/services/log";
import { showToast } from "@/services/toast";
import { useCurrentReport } from "@/store/current-report";

import { useDataInfo } from "./use-data-info";
import { useDatabase, useLocalMutation, useLocalQuery } from "./use-database";
import { useEntitlement } from "./use-entitlement";

const KEY = ["reports"];

/** Makes a report and holds it as the current one. Resolves with false, having said why, if it could not. */
export function useStartReport() {
  const { t } = useTranslation();
  const db = useDatabase();
  const { data: info } = useDataInfo();

  async function start(profile: Profile, level?: Level) {
    const report = buildReport(
      await loadAdmissions(db, profile, level),
      profile,
    );
    useCurrentReport.getState().setCurrent({
      id: randomUUID(),
      createdAt: new Date().toISOString(),
      title: joinFacts(
        describeOrigin(t, profile),
        t("terms.scoreValue", { score: profile.score }),
        t(`terms.level.${report.level}`),
      ),
      dataVersion: (info ?? (await dataInfo(db))).version,
      report,
      aiInsight: null,
      insightOutdated: false,
    });
    return true;
  }

  return (profile: Profile, level?: Level) =>
    start(profile, level).catch((error: unknown) => {
      logFault("report", error);
      showToast("error", t("common.loadFailed"), t("common.loadFailedHint"));
      return false;
    });
}

export function useSavedReports() {
  return useLocalQuery([...KEY, "list"], listSavedReports);
}

export function useSaveReport() {
  const { pro } = useEntitlement();
  return useLocalMutation(KEY, (db, record: ReportRecord) =>
    saveReport(db, record, pro),
  );
}

export function useDeleteReport() {
  return useLocalMutation(KEY, async (db, id: string) => {
    await deleteSavedReport(db, id);
    const { current, setCurrent } = useCurrentReport.getState();
    if (current?.id === id) setCurrent(null);
  });
}

/** Changes a report wherever it is held: saved, current or both. */
export function useEditReport(id: string) {
  const { mutate, mutateAsync } = useLocalMutation(
    KEY,
    async (db, edit: (record: ReportRecord) => ReportRecord) => {
      await editSavedReport(db, id, edit);
      const { current, setCurrent } = useCurrentReport.getState();
      if (current?.id === id) setCurrent(edit(current));
    },
  );
  return {
    rename: (title: string) => mutate((record) => ({ ...record, title })),
    /** Resolves once the insight is stored, or the user has been told that it is not. */
    setInsight: (aiInsight: string) =>
      mutateAsync((record) => ({
        ...record,
        aiInsight,
        insightOutdated: false,
      })).catch(() => undefined),
    changeItems: (change: (report: Report) => Report | null) =>
      mutate((record) => ({
        ...record,
        report: change(record.report) ?? record.report,
        insightOutdated: record.aiInsight !== null,
      })),
  };
}

export interface OpenReport {
  record: ReportRecord;
  saved: boolean;
  /** Why its list cannot change: it is past the free quota, or today's lines are not the ones that it was made from. */
  lock: "quota" | "oldData" | null;
}

/** The report with this id, or the current one without an id. Its data is null when there is none. */
export function useOpenReport(id: string | undefined) {
  const current = useCurrentReport((store) => store.current);
  const wanted = id ?? current?.id ?? "";
  const stored = useLocalQuery([...KEY, "one", wanted], (db) =>
    readSavedReport(db, wanted),
  );
  const { pro, isPending } = useEntitlement();
  const { data: info } = useDataInfo();

  function describe(record: ReportRecord): OpenReport {
    const overQuota =
      stored.data && !isPending && isReadOnly(stored.data.newerReports, pro);
    const oldData = info && info.version !== record.dataVersion;
    return {
      record,
      saved: Boolean(stored.data),
      lock: overQuota ? "quota" : oldData ? "oldData" : null,
    };
  }

  const record = current?.id === wanted ? current : stored.data;
  return {
    data: record && describe(record),
    isError: stored.isError,
    refetch: stored.refetch,
  };
}
