/** What most new students need. The ids are stored with their ticks; the words are in the strings. */
export const SUGGESTED_ITEMS = {
  papers: ["letter", "idCard", "photos", "file", "league", "residence", "aid"],
  beforeLeaving: ["guide", "fees", "bankCard", "ticket"],
  packing: [
    "bedding",
    "clothes",
    "toiletries",
    "medicine",
    "chargers",
    "training",
  ],
} as const;

export const CHECKLIST_GROUPS = ["papers", "beforeLeaving", "packing"] as const;

export const MAX_ITEM_TEXT = 40;
