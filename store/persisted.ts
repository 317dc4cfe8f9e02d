import { createMMKV } from "react-native-mmkv";
import { create, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const mmkv = createMMKV({ id: "zemu" });
const resets: (() => void)[] = [];

interface Format<State> {
  version: number;
  /** Turns what an earlier release stored into today's state. */
  migrate(stored: unknown, storedVersion: number): State;
}

/** A zustand store kept in MMKV. Fields added later take their initial value; other changes need a `format`. */
export function createPersistedStore<
  State extends object,
  Actions extends object,
>(
  name: string,
  initial: State,
  actions: (set: StoreApi<State>["setState"], get: () => State) => Actions,
  format?: Format<State>,
) {
  const useStore = create<State & Actions>()(
    persist<State & Actions, [], [], State>(
      (set, get) => ({
        ...initial,
        ...actions(set as StoreApi<State>["setState"], get),
      }),
      {
        name,
        version: 1,
        ...format,
        storage: createJSONStorage(() => ({
          getItem: (key) => mmkv.getString(key) ?? null,
          setItem: (key, value) => mmkv.set(key, value),
          removeItem: (key) => void mmkv.remove(key),
        })),
      },
    ),
  );
  resets.push(() => useStore.setState(useStore.getInitialState(), true));
  return useStore;
}

export function resetPersistedStores(): void {
  for (const reset of resets) reset();
  mmkv.clearAll();
  mmkv.trim();
}
