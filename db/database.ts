export type SqlValue = string | number | null;

/** Reads and writes over one SQLite connection. Values always travel as parameters. */
export interface Sql {
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** Resolves with the number of rows changed. */
  run(sql: string, params?: readonly SqlValue[]): Promise<number>;
  /** Runs several statements that take no parameters. */
  exec(sql: string): Promise<void>;
}

export interface Database extends Sql {
  /** Commits when `work` resolves and rolls back when it rejects. Inside, use only `tx`. */
  transaction<Result>(work: (tx: Sql) => Promise<Result>): Promise<Result>;
}

/**
 * Adds transactions to a driver. Writes take turns, because on one shared connection
 * a write that overlapped a transaction would commit or roll back with it.
 */
export function createDatabase(driver: Sql): Database {
  let lastWrite: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(write: () => Promise<Result>): Promise<Result> {
    const result = lastWrite.then(write);
    lastWrite = result.catch(() => undefined);
    return result;
  }

  return {
    all: (sql, params) => driver.all(sql, params),
    run: (sql, params) => inTurn(() => driver.run(sql, params)),
    exec: (sql) => inTurn(() => driver.exec(sql)),
    transaction: (work) =>
      inTurn(async () => {
        await driver.exec("BEGIN");
        try {
          const result = await work(driver);
          await driver.exec("COMMIT");
          return result;
        } catch (error) {
          // On a full disk SQLite has rolled back already; the first error is the one to report.
          await driver.exec("ROLLBACK").catch(() => undefined);
          throw error;
        }
      }),
  };
}
