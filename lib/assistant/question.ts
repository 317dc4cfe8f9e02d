import type {
  CollegeType,
  EliteTag,
  Level,
  Ownership,
} from "@/lib/admission/college";
import type { Band } from "@/lib/admission/report/bands";
import type { Subject } from "@/lib/admission/subjects";
import type { Track } from "@/lib/admission/tracks";

export type Intent =
  | "rank" // a score's rank, or a rank's score
  | "controlLine" // a province's 本科线 and the like
  | "cutoff" // a college's or a major's past lines
  | "chance" // the candidate against named colleges
  | "recommend"
  | "compare"
  | "college" // facts about one college
  | "collegeList" // the colleges of a kind, with no candidate in mind
  | "major"
  | "report" // about the report that the chat was opened from
  | "policy" // whatever the province's rules or the knowledge base may answer
  | "crisis"
  | "distress"
  | "smallTalk"
  | "offTopic";

/** What is asked about the subject of a question, where that is narrower than all of it. */
export type Aspect =
  // A college
  | "tier"
  | "location"
  | "ownership"
  | "strengths"
  | "offerings"
  | "campusLife"
  | "notHeld"
  // A major, or a college's majors
  | "tuition"
  | "subjects"
  | "duration"
  | "degree"
  | "careers"
  | "members"
  // Past lines
  | "lines"
  | "peers"
  | "everyMajor"
  | "lowest"
  | "highest"
  | "joint"
  | "specialPlan"
  | "early"
  // Control lines
  | "firstTier"
  | "specialLine"
  | "vocationalLine"
  | "firstSegment"
  | "secondSegment"
  // A list of colleges for the candidate
  | Band
  | "safest"
  | "riskiest"
  | "best"
  | "order"
  | "balance";

/** A score given as points above a control line; negative when under it. */
export interface LineGap {
  line: "undergraduate" | "firstTier";
  points: number;
}

/** What is known of the person applying. */
export interface Candidate {
  provinceCode?: string;
  track?: Track;
  /** Two or three of the elected subjects. */
  subjects?: Subject[];
  /** 没选化学, which leaves open what was elected. */
  droppedSubject?: Subject;
  score?: number;
  /** The rank on the score slip, never an estimate. */
  rank?: number;
  lineGap?: LineGap;
}

/** A province, a region such as 江浙沪, or some cities. */
export interface Place {
  name: string;
  provinceCodes: string[];
  /** Without 市. Set when only these cities of the provinces are meant. */
  cities?: string[];
}

export interface Wishes {
  places?: Place[];
  avoidedPlaces?: Place[];
  /** 不出省 and 想出省, which mean a place only once the candidate's province is known. */
  home?: "stay" | "leave";
  tags?: EliteTag[];
  /** 双非: neither 985 nor 211. */
  isNonElite?: true;
  types?: CollegeType[];
  avoidedTypes?: CollegeType[];
  ownership?: Ownership;
  level?: Level;
  /** Yuan a year. */
  maxTuition?: number;
  avoidedFields?: Field[];
  avoidedColleges?: NamedCollege[];
}

export interface NamedCollege {
  id: string;
  name: string;
  /** Set when each college has its own: 长理电气还是湘大计算机. */
  field?: Field;
}

/** A major, a category of majors or a whole discipline, by the catalogue codes that it covers. */
export interface Field {
  name: string;
  /** Two digits for a discipline, four for a category, more for one major. */
  codes: string[];
}

/** A name that fits several colleges (山大), fits one only as a slip of the pen, or fits none. */
export interface Ambiguity {
  typed: string;
  /** Likeliest first. */
  options: NamedCollege[];
  /** Whether the first option was likely enough to answer about. */
  assumed: boolean;
}

/** A question as understood, with its gaps filled from the context. Plain JSON. */
export interface Question {
  text: string;
  /** The text without its names and figures, which the knowledge base does not know. */
  gist?: string;
  intent: Intent;
  aspect?: Aspect;
  candidate: Candidate;
  /** Further scores whose ranks are wanted. */
  otherScores?: number[];
  /** Calendar years asked about, whether or not they are held. */
  years: number[];
  colleges: NamedCollege[];
  fields: Field[];
  wishes: Wishes;
  ambiguities: Ambiguity[];
  /** How many times more of the same list has been asked for. */
  page?: number;
  /** The names of the colleges that its answer showed, in order, for 第二个怎么样. */
  shown?: string[];
  /** On an aside, the question that the talk will return to. */
  interrupted?: Question;
}
