import type { CollegeType } from "@/lib/admission/college";

/** A campus or school that admits on lines of its own, but that the ministry lists only through its parent. */
export interface Branch {
  parent: string;
  /** With the parent's id this is the branch's id, so it never changes. */
  slug: string;
  name: string;
  provinceCode: string;
  city: string;
  type?: CollegeType;
  aliases?: string[];
  /** It runs only joint programmes, whether or not a list says so. */
  isJoint?: true;
}

// prettier-ignore
export const BRANCHES: Branch[] = [
  { parent: "北京大学", slug: "medicine", name: "北京大学医学部", provinceCode: "11", city: "北京市", type: "medical" },
  { parent: "中国人民大学", slug: "suzhou", name: "中国人民大学（苏州校区）", provinceCode: "32", city: "苏州市", isJoint: true },
  { parent: "北京交通大学", slug: "weihai", name: "北京交通大学（威海校区）", provinceCode: "37", city: "威海市", isJoint: true },
  { parent: "北京师范大学", slug: "zhuhai", name: "北京师范大学（珠海校区）", provinceCode: "44", city: "珠海市" },
  { parent: "华北电力大学", slug: "baoding", name: "华北电力大学（保定）", provinceCode: "13", city: "保定市" },
  { parent: "中国石油大学（北京）", slug: "karamay", name: "中国石油大学（北京）克拉玛依校区", provinceCode: "65", city: "克拉玛依市" },
  { parent: "内蒙古科技大学", slug: "medicine", name: "内蒙古科技大学包头医学院", provinceCode: "15", city: "包头市", type: "medical", aliases: ["包头医学院"] },
  { parent: "内蒙古科技大学", slug: "normal", name: "内蒙古科技大学包头师范学院", provinceCode: "15", city: "包头市", type: "normal", aliases: ["包头师范学院"] },
  { parent: "大连理工大学", slug: "panjin", name: "大连理工大学（盘锦校区）", provinceCode: "21", city: "盘锦市" },
  { parent: "东北大学", slug: "qinhuangdao", name: "东北大学秦皇岛分校", provinceCode: "13", city: "秦皇岛市" },
  { parent: "哈尔滨工业大学", slug: "shenzhen", name: "哈尔滨工业大学（深圳）", provinceCode: "44", city: "深圳市" },
  { parent: "哈尔滨工业大学", slug: "weihai", name: "哈尔滨工业大学（威海）", provinceCode: "37", city: "威海市" },
  { parent: "复旦大学", slug: "medicine", name: "复旦大学上海医学院", provinceCode: "31", city: "上海市", type: "medical", aliases: ["复旦大学医学院"] },
  { parent: "上海交通大学", slug: "medicine", name: "上海交通大学医学院", provinceCode: "31", city: "上海市", type: "medical" },
  { parent: "浙江大学", slug: "medicine", name: "浙江大学医学院", provinceCode: "33", city: "杭州市", type: "medical" },
  { parent: "合肥工业大学", slug: "xuancheng", name: "合肥工业大学（宣城校区）", provinceCode: "34", city: "宣城市" },
  { parent: "山东大学", slug: "weihai", name: "山东大学（威海）", provinceCode: "37", city: "威海市", aliases: ["山东大学威海分校"] },
  { parent: "汕头大学", slug: "medicine", name: "汕头大学医学院", provinceCode: "44", city: "汕头市", type: "medical" },
  { parent: "西南大学", slug: "rongchang", name: "西南大学（荣昌校区）", provinceCode: "50", city: "重庆市" },
  { parent: "电子科技大学", slug: "shahe", name: "电子科技大学（沙河校区）", provinceCode: "51", city: "成都市" },
];

/** Military colleges that admit through the gaokao. The ministry lists none. */
// prettier-ignore
export const MILITARY_COLLEGES: [slug: string, name: string, provinceCode: string, city: string][] = [
  ["defense-technology", "国防科技大学", "43", "长沙市"],
  ["army-engineering", "陆军工程大学", "32", "南京市"],
  ["army-arms", "陆军兵种大学", "34", "合肥市"],
  ["army-infantry", "陆军步兵学院", "36", "南昌市"],
  ["army-medical", "陆军军医大学", "50", "重庆市"],
  ["army-chemical-defence", "陆军防化学院", "11", "北京市"],
  ["army-special-operations", "陆军特种作战学院", "45", "桂林市"],
  ["army-border-defence", "陆军边海防学院", "61", "西安市"],
  ["navy-engineering", "海军工程大学", "42", "武汉市"],
  ["navy-dalian", "海军大连舰艇学院", "21", "大连市"],
  ["navy-submarine", "海军潜艇学院", "37", "青岛市"],
  ["navy-aviation", "海军航空大学", "37", "烟台市"],
  ["navy-medical", "海军军医大学", "31", "上海市"],
  ["air-force-engineering", "空军工程大学", "61", "西安市"],
  ["air-force-aviation", "空军航空大学", "22", "长春市"],
  ["air-force-early-warning", "空军预警学院", "42", "武汉市"],
  ["air-force-medical", "空军军医大学", "61", "西安市"],
  ["rocket-force-engineering", "火箭军工程大学", "61", "西安市"],
  ["space-engineering", "军事航天部队航天工程大学", "11", "北京市"],
  ["information-engineering", "网络空间部队信息工程大学", "41", "郑州市"],
  ["information-support", "信息支援部队工程大学", "42", "武汉市"],
  ["joint-logistics", "联勤保障部队工程大学", "50", "重庆市"],
  ["armed-police-engineering", "武警工程大学", "61", "西安市"],
  ["armed-police-officers", "武警警官学院", "51", "成都市"],
  ["armed-police-special", "武警特种警察学院", "11", "北京市"],
  ["armed-police-coast-guard", "武警海警学院", "33", "宁波市"],
];

/** Spellings in admission lists that no year of the ministry's list has, by the college's listed name. */
export const ALIASES: Record<string, string[]> = {
  华北电力大学: ["华北电力大学（北京）"],
};
