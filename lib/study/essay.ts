export const EXAM_TYPES = ["cet4", "cet6", "postgrad"] as const;
export type ExamType = (typeof EXAM_TYPES)[number];

interface Exam {
  maxScore: number;
  /** Every exam marks in five bands of this many points. */
  bandWidth: number;
  advisedWords: readonly [min: number, max: number];
}

/** "postgrad" is part B of English I. */
export const EXAMS: Record<ExamType, Exam> = {
  cet4: { maxScore: 15, bandWidth: 3, advisedWords: [120, 180] },
  cet6: { maxScore: 15, bandWidth: 3, advisedWords: [150, 200] },
  postgrad: { maxScore: 20, bandWidth: 4, advisedWords: [160, 200] },
};

export const ESSAY_WORDS = { min: 50, max: 1000 } as const;

/** In characters: room for a thousand long words. */
export const MAX_ESSAY_LENGTH = 12_000;
export const MAX_PROMPT_LENGTH = 1000;

/** Writing is 15% of CET's 710 points. */
export const SCALED_MAX = 106.5;

/** "don't", "well-known" and "1,000" are one word each; "yes,we" is two; Chinese is none. */
const WORD = /[a-zà-öø-ÿ\d]+(?:(?:['’-]|(?<=\d)[.,:](?=\d))[a-zà-öø-ÿ\d]+)*/gi;

export function countWords(text: string): number {
  return text.normalize("NFKC").match(WORD)?.length ?? 0;
}

export function findEssayFault(text: string): "tooShort" | "tooLong" | null {
  if (text.length > MAX_ESSAY_LENGTH) return "tooLong";
  const words = countWords(text);
  if (words < ESSAY_WORDS.min) return "tooShort";
  return words > ESSAY_WORDS.max ? "tooLong" : null;
}

/** The band that a score falls in. Zero is in none. */
export function bandOf(
  examType: ExamType,
  score: number,
): [from: number, to: number] | null {
  if (score === 0) return null;
  const { bandWidth } = EXAMS[examType];
  const top = Math.ceil(score / bandWidth) * bandWidth;
  return [top - bandWidth + 1, top];
}

/** An estimate of a CET essay's share of the reported score; the real scale is not linear. */
export function scaledScore(examType: ExamType, score: number): number | null {
  if (examType === "postgrad") return null;
  return Math.round((score / EXAMS[examType].maxScore) * SCALED_MAX * 10) / 10;
}
