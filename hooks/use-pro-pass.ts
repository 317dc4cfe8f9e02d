import { useQueryClient } from "@tanstack/react-query";

import type { Pass } from "@/api/contract/purchases";

import { useEntitlement } from "./use-entitlement";
import { useServices } from "./use-services";

/** A pass is renewed this long before it expires. */
const MARGIN_SECONDS = 60;
const PATIENCE_MS = 3000;

/** Trades the store's receipt for the pass that AI calls carry. It is kept in memory only. */
export function useProPass() {
  const { remote } = useServices();
  const { pro, entitlement } = useEntitlement();
  const queries = useQueryClient();

  async function requirePass(): Promise<string | undefined> {
    const receipt = entitlement?.receipt;
    if (!pro || !receipt) return undefined;
    const { pass } = await queries.fetchQuery<Pass>({
      queryKey: ["pass", receipt.token],
      queryFn: () => remote.purchases.verify(receipt),
      staleTime: ({ state }) =>
        ((state.data?.expiresInSeconds ?? 0) - MARGIN_SECONDS) * 1000,
    });
    return pass;
  }

  return {
    requirePass,
    /** For calls that free users may make too, which go on without a pass if the store is slow or refuses. */
    passIfAny: () =>
      Promise.race([
        requirePass().catch(() => undefined),
        new Promise<undefined>((resolve) =>
          setTimeout(() => resolve(undefined), PATIENCE_MS),
        ),
      ]),
  };
}
