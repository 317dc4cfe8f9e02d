import { type College, locationOf } from "@/lib/admission/college";
import { provinceOf } from "@/lib/admission/provinces";
import { joinFacts } from "@/lib/format";
import type { Translate } from "@/lib/i18n";

const MUNICIPALITIES = ["北京", "天津", "上海", "重庆"];

const PEOPLES = /(朝鲜|土家|蒙古|布依|哈尼|傈僳|哈萨克|柯尔克孜|.族).*自治州$/;

/** What people call a city or prefecture: 武汉 for 武汉市, 延边 for 延边朝鲜族自治州. */
const townOf = (city: string): string =>
  city.replace(PEOPLES, "").replace(/(市|地区)$/, "");

/** 湖北武汉, or 北京 alone. */
export function placeOf(college: College): string {
  const { city } = college;
  const town = townOf(city);
  const province = provinceOf(locationOf(college)).name;
  if (MUNICIPALITIES.includes(town)) return town;
  return town === province ? city : province + town;
}

/** 湖北武汉 · 综合 · 公办 · 本科. */
export function describeCollege(t: Translate, college: College): string {
  return joinFacts(
    placeOf(college),
    college.type !== "other" && t(`terms.type.${college.type}`),
    t(`terms.ownership.${college.ownership}`),
    t(`terms.level.${college.level}`),
  );
}
