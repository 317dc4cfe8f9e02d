import { leadsTo } from "./major";

interface Field {
  /** Disciplines, categories or majors of the undergraduate catalogue. */
  codes: string[];
  /** 专科 majors are not in that catalogue, so they are known by name. */
  vocational: RegExp;
}

/** Fields of study as families talk about them. */
const FIELDS = {
  computing: {
    codes: ["0809", "080717"],
    vocational:
      /计算机|软件|大数据技术|云计算|人工智能|信息安全|移动应用|区块链|虚拟现实|数字媒体技术/,
  },
  electronics: {
    codes: ["0807", "0803"],
    vocational: /电子信息|应用电子|微电子|集成电路|通信|物联网|光电|智能产品/,
  },
  electrical: {
    codes: ["0806", "0808", "0805"],
    vocational: /电气|电力|供用电|供电|发电|输配电|热能|光伏|机器人|智能控制/,
  },
  mechanical: {
    codes: ["0802", "0801"],
    vocational: /机械|机电|数控|模具|汽车|智能制造|焊接/,
  },
  transport: {
    codes: ["0818", "0819", "0820"],
    vocational:
      /铁道|铁路|动车|轨道交通|航海|轮机|船舶|航空|民航|飞机|飞行器|无人机/,
  },
  construction: {
    codes: ["0810", "0811", "0812", "0828", "120103", "120105"],
    vocational: /建筑|土木|工程造价|建设工程|桥梁|市政|水利|工程测量|测绘/,
  },
  materials: {
    codes: ["0804", "0813", "0825"],
    vocational: /材料|化工|冶金|环境(工程|监测|管理)/,
  },
  clinical: { codes: ["1002"], vocational: /^临床医学/ },
  dentistry: { codes: ["1003"], vocational: /^口腔医学$/ },
  chineseMedicine: {
    codes: ["1005", "1006"],
    vocational: /^中医(学|骨伤)|针灸/,
  },
  pharmacy: { codes: ["1007", "1008"], vocational: /^中?药学|药品|制药|药物/ },
  health: {
    codes: ["1011", "1010", "1004"],
    vocational: /^护理|助产|医学.*技术|康复|视光|预防医学/,
  },
  mathPhysics: { codes: ["0701", "0702", "0712"], vocational: /统计/ },
  bioChemistry: {
    codes: ["0703", "0710", "0830"],
    vocational: /生物技术|分析检验/,
  },
  agriculture: {
    codes: ["09", "0823", "0824", "0827"],
    vocational: /农业|园艺|园林技术|林业|畜牧|动物|宠物|水产|种子|作物|食品/,
  },
  economics: {
    codes: ["02"],
    vocational: /金融|财税|保险|证券|财富|经济与贸易/,
  },
  accounting: {
    codes: ["120203", "120204", "120207"],
    vocational: /会计|财务|审计/,
  },
  management: {
    codes: ["12"],
    vocational: /(企业|资源|物流|旅游|酒店|行政|事务)管理|营销|电子商务/,
  },
  law: { codes: ["0301"], vocational: /法律|司法|检察/ },
  education: { codes: ["0401", "0711"], vocational: /教育$|心理/ },
  chinese: { codes: ["0501"], vocational: /^中文|语文|文秘/ },
  languages: {
    codes: ["0502"],
    vocational: /[英日韩俄法德外泰]语|西班牙语|越南语|阿拉伯语/,
  },
  media: { codes: ["0503"], vocational: /新闻|传播|[新融全]媒体|广告|影视/ },
  humanities: {
    codes: ["01", "06", "0302", "0303", "0305"],
    vocational: /社会工作|文物|党务/,
  },
} satisfies Record<string, Field>;

export type FieldId = keyof typeof FIELDS;
export const FIELD_IDS = Object.keys(FIELDS) as FieldId[];

/** The name of a major in a plan, and the catalogue codes that it leads to. */
export interface MajorTitle {
  name: string;
  fieldCodes: readonly string[];
}

export const isFieldId = (value: string): value is FieldId =>
  (FIELD_IDS as string[]).includes(value);

export const isCatalogueCode = (value: string): boolean =>
  /^(\d{2}|\d{4}|\d{6,7}T?K?)$/.test(value);

/** A test for the undergraduate majors of a field, a catalogue code or a whole name. */
export function undergraduateFieldTest(
  value: string,
): (title: MajorTitle) => boolean {
  const codes = isFieldId(value) ? FIELDS[value].codes : [value];
  return (title) =>
    title.name === value || codes.some((code) => leadsTo(title, code));
}

/** The same for 专科, where a catalogue code stands for the fields that it overlaps. */
export function vocationalFieldTest(
  value: string,
): (title: MajorTitle) => boolean {
  const fields = isFieldId(value)
    ? [FIELDS[value]]
    : Object.values(FIELDS).filter((field) =>
        leadsTo({ fieldCodes: field.codes }, value),
      );
  return ({ name }) =>
    name === value || fields.some((field) => field.vocational.test(name));
}
