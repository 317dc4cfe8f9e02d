import { PROVINCES } from "@/lib/admission/provinces";

/** Stands where a number was. It is one word and shorter than any, so a text stays within its limits. */
export const REDACTED = "XXXX";

const SPOKEN_DIGITS = "零一二三四五六七八九";

/** Unifies digits and signs one character for one, so that positions still fit the original. */
function toPlain(text: string): string {
  return text
    .replace(/[！-～]/g, (sign) => sign.normalize("NFKC"))
    .replace(/〇/g, "0")
    .replace(/幺/g, "1")
    .replace(/[01零一二三四五六七八九]{3,}/g, (run) =>
      run.replace(/\D/g, (digit) => String(SPOKEN_DIGITS.indexOf(digit))),
    );
}

const GAP = String.raw`[\s\u200b\-–—.·]{1,3}`;
const PROVINCE = `(?:${PROVINCES.map(({ code }) => code).join("|")})`;

/** A number that ends in one of these units is a score, a rank, a year or a fee. */
const NO_UNIT = String.raw`(?!\d|\s*(?:分(?!数)|名(?![字次])|位(?!次)|[年万元]))`;
const NO_FIGURE_LABEL = String.raw`(?<!\d|(?:位次|排名|名次|分数|成绩)[\s:是为]{0,3})`;

const grouped = (...lengths: number[]) =>
  lengths.map((length) => String.raw`\d{${length}}`).join(GAP);
const digits = (count: string) => String.raw`\d(?:(?:${GAP})?[\dx]){${count}}`;
const after = (labels: string) =>
  String.raw`(?<=(?:${labels})[号码是为\s:]{0,5})`;

const COUNTRY = String.raw`(?:(?:\+|00)?86(?:${GAP})?)?`;
const MAYBE_GAP = `(?:${GAP})?`;

/**
 * Spaced digits count only in the groups that such numbers are written in, or after their label:
 * the subject scores "130 125 140 88" also spell a mobile number.
 */
const NUMBERS = [
  // ID card: a district, a date of birth and four more.
  String.raw`${PROVINCE}\d{4}${MAYBE_GAP}(?:19|20)\d\d${MAYBE_GAP}(?:0[1-9]|1[0-2])${MAYBE_GAP}[0-3]\d${MAYBE_GAP}\d{3}${MAYBE_GAP}[\dx]`,
  String.raw`(?=${PROVINCE}\d\d${GAP}\d\d(?:19|20))${grouped(4, 4, 4, 4, 1)}[\dx]`,
  // Mobile and fixed lines.
  String.raw`${COUNTRY}1[3-9]\d${MAYBE_GAP}\d{4}${MAYBE_GAP}\d{4}`,
  String.raw`\(?0\d{2,3}\)?${MAYBE_GAP}\d{3,4}${MAYBE_GAP}\d{4}`,
  // Candidate number: a year, a province and ten more.
  String.raw`(?=2\d${PROVINCE})${grouped(4, 4, 4, 2)}`,
  String.raw`2\d${GAP}${PROVINCE}${MAYBE_GAP}${digits("9")}`,
  // No score or rank is this long, or is typed a digit at a time.
  String.raw`\d{9,}x?`,
  String.raw`\d(?:${GAP}[\dx](?!\d)){8,}`,
  after("身份证|证件") + digits("14,17"),
  after("手机|电话|联系方式|微信|tel|phone") + COUNTRY + digits("6,10"),
  after("考生号|准考证|考号|报名号|报名序号|学号|座位号|qq") + digits("4,13"),
];

const EMAIL = String.raw`(?<![\w.+-])[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+`;

const IDENTIFYING = new RegExp(
  String.raw`${EMAIL}|${NO_FIGURE_LABEL}(?:${NUMBERS.join("|")})${NO_UNIT}|\d{9,}x?`,
  "gi",
);

/** Removes phone, ID-card and exam numbers and e-mail addresses, and leaves the rest as typed. */
export function redact(text: string): string {
  let kept = "";
  let end = 0;
  for (const match of toPlain(text).matchAll(IDENTIFYING)) {
    kept += text.slice(end, match.index) + REDACTED;
    end = match.index + match[0].length;
  }
  return kept + text.slice(end);
}

/** The app applies these before it sends, and the server again, for callers other than the app. */
export function redactChat<
  Chat extends {
    question: string;
    history?: { question: string; answer: string }[];
  },
>(chat: Chat): Chat {
  return {
    ...chat,
    question: redact(chat.question),
    history: chat.history?.map(({ question, answer }) => ({
      question: redact(question),
      answer: redact(answer),
    })),
  };
}

export function redactEssay<Essay extends { prompt: string; text: string }>(
  essay: Essay,
): Essay {
  return { ...essay, prompt: redact(essay.prompt), text: redact(essay.text) };
}
