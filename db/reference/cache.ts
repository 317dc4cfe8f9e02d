import type { Sql } from "@/db/database";

/** Reference tables do not change while a database is open, so each load is kept; a failed one is not. */
export function createCache<Value>() {
  const byDatabase = new WeakMap<Sql, Map<string, Promise<Value>>>();
  return (db: Sql, key: string, load: () => Promise<Value>): Promise<Value> => {
    const loads = byDatabase.get(db) ?? new Map<string, Promise<Value>>();
    const kept = loads.get(key);
    if (kept) return kept;

    const loading = load();
    byDatabase.set(db, loads.set(key, loading));
    loading.catch(() => loads.delete(key));
    return loading;
  };
}

/** A load that runs once for a database, however many screens ask for it. */
export function loadOnce<Value>(load: (db: Sql) => Promise<Value>) {
  const keep = createCache<Value>();
  return (db: Sql) => keep(db, "", () => load(db));
}
