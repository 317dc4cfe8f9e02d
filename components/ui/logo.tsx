import Svg, { Circle, Path, Rect } from "react-native-svg";

import { COLORS } from "@/constants/theme";

const { action: blue, white } = COLORS.light;

/** The bird on its branch. assets/images holds the same drawing as the icon and splash. */
export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={23} fill={blue} />
      <Path
        fill={white}
        d="M60 22c5.6 0 9.7 3.4 11 8l7 3-6.7 3.2C72.5 53 63 64 48 64c-4 0-7.5-.7-10.5-2L19 66l29-35.5C51 25 54.5 22 60 22Z"
      />
      <Path
        fill="none"
        stroke={blue}
        strokeWidth={2.2}
        strokeLinecap="round"
        d="M58 41c0 9-7 14-18 13.5"
      />
      <Circle cx={63} cy={31.5} r={2} fill={blue} />
      <Path
        fill="none"
        stroke={white}
        strokeWidth={2.4}
        strokeLinecap="round"
        d="m49 63 1.5 10M55 62l1.5 10.5"
      />
      <Path
        fill="none"
        stroke={white}
        strokeWidth={3.6}
        strokeLinecap="round"
        d="M22 78c16-5 34-3 49-7"
      />
      <Path
        fill={white}
        d="M69 72c.5-7 5.5-11.5 14-11.5C82.5 68 77.5 73 69 72Z"
      />
    </Svg>
  );
}
