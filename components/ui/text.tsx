import { Children, type ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";

import type { ColorName } from "@/constants/theme";

const VARIANTS = {
  display: { size: "text-[32px] leading-[42px]", strong: true },
  title: { size: "text-[22px] leading-[30px]", strong: true },
  heading: { size: "text-[17px] leading-[24px]", strong: true },
  row: { size: "text-[16px] leading-[24px]", strong: false },
  label: { size: "text-[15px] leading-[22px]", strong: true },
  body: { size: "text-[14px] leading-[22px]", strong: false },
  detail: { size: "text-[13px] leading-[20px]", strong: false },
  caption: { size: "text-[12px] leading-[18px]", strong: false },
  pill: { size: "text-[11px] leading-[16px]", strong: true },
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  /** Overrides the variant's weight. */
  strong?: boolean;
}

/**
 * The font draws the middle dot and the curly apostrophe a whole character wide. The dot
 * then needs no spaces, only a place to break the line, and English needs the straight mark.
 */
function closeGaps(content: ReactNode): ReactNode {
  if (Array.isArray(content)) return Children.map(content, closeGaps);
  if (typeof content !== "string") return content;
  return content.replaceAll(" · ", "·\u200b").replace(/\b’\b/g, "'");
}

export function Text({
  variant = "body",
  color = "main",
  strong,
  className = "",
  children,
  ...props
}: TextProps) {
  const style = VARIANTS[variant];
  const font = (strong ?? style.strong) ? "font-strong" : "font-regular";
  return (
    <NativeText
      // The largest type grows least with the phone's text size, as in system apps.
      maxFontSizeMultiplier={
        variant === "display" || variant === "title" ? 1.4 : 2
      }
      className={`${style.size} ${font} text-${color} ${className}`}
      {...props}
    >
      {closeGaps(children)}
    </NativeText>
  );
}
