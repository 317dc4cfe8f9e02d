import { type IconName, IconTile } from "@/components/ui/icon";
import type { Tone } from "@/constants/theme";

const MARKS: Record<string, { name: IconName; tone: Tone }> = {
  "01": { name: "bulb-outline", tone: "purple" },
  "02": { name: "trending-up-outline", tone: "amber" },
  "03": { name: "shield-checkmark-outline", tone: "red" },
  "04": { name: "easel-outline", tone: "green" },
  "05": { name: "language-outline", tone: "blue" },
  "06": { name: "hourglass-outline", tone: "amber" },
  "07": { name: "flask-outline", tone: "blue" },
  "08": { name: "hardware-chip-outline", tone: "indigo" },
  "09": { name: "leaf-outline", tone: "green" },
  "10": { name: "medkit-outline", tone: "red" },
  "12": { name: "briefcase-outline", tone: "indigo" },
  "13": { name: "color-palette-outline", tone: "purple" },
};

export function DisciplineMark({ code }: { code: string }) {
  return <IconTile name="library-outline" tone="grey" {...MARKS[code]} />;
}
