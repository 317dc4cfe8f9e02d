import { pinName, type Pin } from "./pins";

/** Accounts for the rows of one source file: each is imported, or left out for a named reason. */
export class Tally {
  read = 0;
  imported = 0;
  readonly leftOut: Record<string, number> = {};

  constructor(
    readonly sourceId: string,
    readonly name: string,
  ) {}

  /** Returns an empty list, so that a `flatMap` can leave a row out in one statement. */
  leaveOut(reason: string, count = 1): never[] {
    if (count > 0) this.leftOut[reason] = (this.leftOut[reason] ?? 0) + count;
    return [];
  }

  /** Counts `rows` as read. `convert` gives what a row becomes, or calls `leaveOut`. */
  sift<Row, Kept>(
    rows: readonly Row[],
    convert: (row: Row) => Kept | never[],
  ): Kept[] {
    this.read += rows.length;
    return rows
      .map(convert)
      .filter((result): result is Kept => !Array.isArray(result));
  }

  keep<Kept>(rows: Kept[]): Kept[] {
    this.imported += rows.length;
    return rows;
  }

  get unaccounted(): number {
    return Object.values(this.leftOut).reduce(
      (rest, count) => rest - count,
      this.read - this.imported,
    );
  }
}

export class Ledger {
  readonly tallies: Tally[] = [];
  /** One sentence for each line that the build overruled, and why. */
  readonly repairs: Record<string, string[]> = {};

  open(pin: Pick<Pin, "repo" | "path">, part?: string): Tally {
    const tally = new Tally(
      pin.repo,
      part ? `${pinName(pin)} (${part})` : pinName(pin),
    );
    this.tallies.push(tally);
    return tally;
  }

  repair(reason: string, line: string): void {
    (this.repairs[reason] ??= []).push(line);
  }
}
