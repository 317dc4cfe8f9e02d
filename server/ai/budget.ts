import type { ServerContext } from "@/server/context";
import { DAY } from "@/server/database/time";
import { EVERYBODY, type Limit } from "@/server/limits/counters";
import { Refusal } from "@/server/refusal";

/** A Pro member is counted by purchase, wherever they call from; anybody else by network address. */
interface Spender {
  caller: string;
  passHolder?: string;
}

/** Whatever the settings say, it takes this many callers to empty the budget. */
const FEWEST_CALLERS = 20;

/** Counts calls, each of which is bounded in steps and tokens. */
export function createBudget({ settings, counters }: ServerContext) {
  const daily = (name: string, max: number): Limit => ({
    name,
    max: Math.floor(max),
    windowSeconds: DAY,
  });
  const kept = daily(
    "ai-kept-for-pro",
    settings.AI_CALLS_PER_DAY * settings.AI_PRO_SHARE,
  );
  const open = daily("ai-open", settings.AI_CALLS_PER_DAY - kept.max);
  const perCaller = daily(
    "ai-caller",
    Math.min(settings.AI_CALLS_PER_CALLER, open.max / FEWEST_CALLERS),
  );
  const perPro = daily(
    "ai-pro",
    Math.min(
      settings.AI_CALLS_PER_PRO,
      settings.AI_CALLS_PER_DAY / FEWEST_CALLERS,
    ),
  );

  const spent = ({ retryAfterSeconds }: { retryAfterSeconds: number }) =>
    new Refusal("budgetSpent", "Today's AI allowance is used up.", {
      retryAfterSeconds,
    });

  /** Takes one call, and resolves with a way to give it back. */
  return async function spend({
    caller,
    passHolder,
  }: Spender): Promise<() => Promise<unknown>> {
    const [limit, subject] = passHolder
      ? [perPro, passHolder]
      : [perCaller, caller];
    const own = await counters.take(limit, subject);
    if (!own.granted) throw spent(own);

    let shared = own;
    for (const pool of passHolder ? [kept, open] : [open]) {
      shared = await counters.take(pool, EVERYBODY);
      if (shared.granted)
        return () =>
          Promise.all([
            counters.giveBack(limit, subject),
            counters.giveBack(pool, EVERYBODY),
          ]);
    }
    await counters.giveBack(limit, subject);
    throw spent(shared);
  };
}
