import type { Figure } from "./figures";
import type { Mention } from "./mentions";
import type { Scope } from "./scope";

/** One figure, with everything that the text says about whose it is. */
export interface Claim {
  figure: Figure;
  scope: Scope;
  sentence: string;
  /** Its clause, up to the figure and after it. */
  lead: string;
  rest: string;
  /** The mentions of its own clause that bear on it. */
  near: Mention[];
  /** Whether its sentence has pointed at a college so far. */
  isCollegeNamed: boolean;
  isCollegeInSentence: boolean;
  /** The score whose rank this is said to be, or the other way round. */
  partner?: Figure;
}
