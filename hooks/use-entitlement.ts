import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { cachedEntitlement } from "@/db/user/entitlement";
import { isPro } from "@/lib/pro/entitlement";
import type { Billing } from "@/services/billing";

import { useDatabase, useLocalQuery } from "./use-database";
import { useNow } from "./use-now";
import { useServices } from "./use-services";

const KEY = ["entitlement"];

export function useEntitlement() {
  const { data: entitlement = null, isPending } = useLocalQuery(
    KEY,
    cachedEntitlement.read,
  );
  return { entitlement, isPending, pro: isPro(entitlement, useNow()) };
}

/** Calls the store and caches its answer. When the store cannot be reached, the cached entitlement stands. */
export function useBillingCall() {
  const { billing } = useServices();
  const db = useDatabase();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: async (call: keyof Billing) => {
      if (!billing) return null;
      const entitlement = await billing[call]();
      await cachedEntitlement.write(db, entitlement);
      // A read that began before the write must not land after it.
      await queries.cancelQueries({ queryKey: KEY });
      queries.setQueryData(KEY, entitlement);
      return entitlement;
    },
  });
}

/** Asks the store again at launch and on each return to the app. */
export function useEntitlementSync(): void {
  const { mutate } = useBillingCall();
  useEffect(() => {
    mutate("getEntitlement");
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") mutate("getEntitlement");
    });
    return () => subscription.remove();
  }, [mutate]);
}
