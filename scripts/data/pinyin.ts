import { pinyin } from "pinyin-pro";

/** Readings that the library gets wrong inside the names of colleges and majors. */
const READINGS: Record<string, string> = {
  重庆: "chong qing",
  长: "chang",
  厦门: "xia men",
  藏: "zang",
  蚌埠: "beng bu",
  六安: "lu an",
  音乐: "yin yue",
  会计: "kuai ji",
  财会: "cai kuai",
  朝: "chao",
  东莞: "dong guan",
  都: "du",
  地: "di",
  什: "shi",
};

const KNOWN_WORDS = new RegExp(`(${Object.keys(READINGS).join("|")})`);

/** Toneless syllables of a name's Chinese characters, with ü as v, as a pinyin keyboard takes them. */
export function pinyinOf(name: string): string {
  return name
    .split(KNOWN_WORDS)
    .map(
      (part) =>
        READINGS[part] ??
        pinyin(part, { toneType: "none", v: true, nonZh: "removed" }),
    )
    .filter(Boolean)
    .join(" ");
}
