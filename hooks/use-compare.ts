import { useTranslation } from "react-i18next";

import type { College } from "@/lib/admission/college";
import { showToast } from "@/services/toast";
import { MAX_COMPARED, useCompareStore } from "@/store/compare";

import { useColleges } from "./use-colleges";

/** The colleges picked for comparing. */
export function useCompare() {
  const { t } = useTranslation();
  const storedIds = useCompareStore((store) => store.ids);
  const setIds = useCompareStore((store) => store.setIds);
  const byId = useColleges().data?.byId;

  // A college that a data update removed must not keep one of the places.
  const ids = byId ? storedIds.filter((id) => byId.has(id)) : storedIds;
  const has = (college: College) => ids.includes(college.id);
  const remove = (college: College) =>
    setIds(ids.filter((id) => id !== college.id));

  /** Whether another college fits. When none does, it tells the user so. */
  function checkRoom(): boolean {
    if (ids.length < MAX_COMPARED) return true;
    showToast(
      "info",
      t("library.compare.full", { max: MAX_COMPARED }),
      t("library.compare.fullHint"),
    );
    return false;
  }

  function add(college: College) {
    if (!has(college) && checkRoom()) setIds([...ids, college.id]);
  }

  return {
    ids,
    colleges: ids.flatMap((id) => byId?.get(id) ?? []),
    has,
    checkRoom,
    add,
    remove,
    toggle: (college: College) =>
      has(college) ? remove(college) : add(college),
    clear: () => setIds([]),
  };
}
