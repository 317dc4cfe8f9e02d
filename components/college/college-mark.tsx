import { type IconName, IconTile } from "@/components/ui/icon";
import type { Tone } from "@/constants/theme";
import type { CollegeType } from "@/lib/admission/college";

const MARKS: Record<CollegeType, { name: IconName; tone: Tone }> = {
  comprehensive: { name: "school-outline", tone: "blue" },
  engineering: { name: "hardware-chip-outline", tone: "indigo" },
  normal: { name: "book-outline", tone: "green" },
  medical: { name: "medkit-outline", tone: "red" },
  finance: { name: "trending-up-outline", tone: "amber" },
  arts: { name: "color-palette-outline", tone: "purple" },
  other: { name: "business-outline", tone: "grey" },
};

/** Stands where a crest would, and shows the college's type. */
export function CollegeMark({ type }: { type: CollegeType }) {
  return <IconTile {...MARKS[type]} />;
}
