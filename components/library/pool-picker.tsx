import { PoolBar } from "@/components/lookup/pool-bar";
import { useChosenPool } from "@/hooks/use-pool";
import { useProfile } from "@/hooks/use-profile";

/** Lets someone with no profile choose whose lines to see. With a profile it draws nothing. */
export function PoolPicker() {
  const [pool, setPool] = useChosenPool();
  return useProfile() ? null : <PoolBar pool={pool} onPoolChange={setPool} />;
}
