import type { Tone } from "@/constants/theme";

import { Text } from "./text";

/** A small label that cannot be pressed: a tag, a band, a state. */
export function Pill({ label, tone = "grey" }: { label: string; tone?: Tone }) {
  return (
    <Text
      variant="pill"
      color={tone}
      className={`overflow-hidden rounded-md px-1.5 py-0.5 bg-${tone}-wash`}
    >
      {label}
    </Text>
  );
}
