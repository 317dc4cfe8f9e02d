/** A share is a percentage; a head count is read as a rank. */
export type Kind = "score" | "rank" | "fee" | "share";

/** "table" is a row of a rank table, and "general" a figure from the knowledge base. */
export type Owner =
  "college" | "candidate" | "table" | "controlLine" | "general";

/** 物理类 and 理科 are one stream, as are 历史类 and 文科. */
export type Stream = "science" | "arts";

/** One figure that the data vouches for. A field that is left out does not apply to it. */
export interface Fact {
  owner: Owner;
  /** Null for a number that was typed with no unit. */
  kind: Kind | null;
  value: number;
  collegeId?: string;
  major?: string;
  /** Left out for ordinary admission. */
  plan?: string;
  provinceCode?: string;
  stream?: Stream;
  year?: number;
  batch?: string;
  /** Taken from the question, where it may be hearsay. */
  isTyped?: boolean;
  /** A college's reference rank, which belongs to no one year. */
  isMean?: boolean;
  /** The ranks that go with this score, or the score that goes with this rank. */
  partner?: readonly [from: number, to: number];
}
