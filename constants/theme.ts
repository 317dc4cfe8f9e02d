/** Every colour in the app. Tailwind classes (`bg-card`, `text-muted`) and `useColors()` both read it. */
const light = {
  bar: "#FFFFFF",
  page: "#F5F5F5",
  card: "#FFFFFF",
  "open-card": "#F7F7F8",
  field: "rgba(0,0,0,0.05)",
  thumb: "#FFFFFF",
  line: "#E5E5E5",
  main: "#171717",
  muted: "#646464",
  faint: "#A3A3A3",
  white: "#FFFFFF",
  action: "#2563EB",
  danger: "#DC2626",
  "hero-from": "#2563EB",
  "hero-to": "#5551E0",

  // Each tone has a colour for text, a wash to put that text on, and a solid for marks.
  blue: "#1D4ED8",
  "blue-wash": "#E3EDFE",
  "blue-solid": "#3B82F6",
  green: "#047857",
  "green-wash": "#DAF7E9",
  "green-solid": "#10B981",
  amber: "#A34A08",
  "amber-wash": "#FEF3D0",
  "amber-solid": "#F59E0B",
  red: "#B91C1C",
  "red-wash": "#FEE5E5",
  "red-solid": "#EF4444",
  purple: "#7E22CE",
  "purple-wash": "#F3E8FF",
  "purple-solid": "#AF52DE",
  indigo: "#4338CA",
  "indigo-wash": "#E6E8FF",
  "indigo-solid": "#5856D6",
  grey: "#525252",
  "grey-wash": "rgba(0,0,0,0.055)",
  "grey-solid": "#8E8E93",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  bar: "#151718",
  page: "#171717",
  card: "#262626",
  "open-card": "#202223",
  field: "rgba(255,255,255,0.07)",
  thumb: "#484848",
  line: "#3A3A3A",
  main: "#F5F5F5",
  muted: "#ABABAB",
  faint: "#737373",
  "hero-from": "#2A3F8F",
  "hero-to": "#3F3888",

  blue: "#7CB6FB",
  "blue-wash": "#1E3557",
  green: "#34D399",
  "green-wash": "#0F3D31",
  amber: "#FBBF24",
  "amber-wash": "#3D2F10",
  red: "#FA8C8C",
  "red-wash": "#451A1A",
  purple: "#D0A4FC",
  "purple-wash": "#38214D",
  indigo: "#A5B4FC",
  "indigo-wash": "#2A2A58",
  grey: "#C4C4C4",
  "grey-wash": "rgba(255,255,255,0.08)",
};

export const COLORS = { light, dark };
export type Scheme = keyof typeof COLORS;

export type Tone =
  "blue" | "green" | "amber" | "red" | "purple" | "indigo" | "grey";

export const BAND_TONES = {
  reach: "amber",
  match: "blue",
  safe: "green",
} as const satisfies Record<string, Tone>;

export const FONTS = {
  regular: "NotoSansSC_400Regular",
  strong: "NotoSansSC_600SemiBold",
};

/** Content keeps to a centred column of this width on tablets and in wide windows. */
export const COLUMN_WIDTH = 640;

/** Room between the caret and the keyboard, enough for a field's hint or error. */
export const CARET_CLEARANCE = 56;
