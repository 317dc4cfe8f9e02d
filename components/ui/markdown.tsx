import type { TextStyle, ViewStyle } from "react-native";
import MarkdownDisplay, { MarkdownIt } from "react-native-markdown-display";

import { type Colors, FONTS } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

// With these rules off, text from any source can neither load an image nor open a link.
const parser = MarkdownIt({ html: false, linkify: false }).disable([
  "image",
  "link",
  "autolink",
  "reference",
]);

function stylesFor(
  colors: Colors,
  compact: boolean,
): Record<string, TextStyle | ViewStyle> {
  const gap = compact ? 4 : 7;
  const strong = { fontFamily: FONTS.strong, fontWeight: "normal" } as const;
  const heading = (fontSize: number) => ({
    ...strong,
    fontSize,
    lineHeight: fontSize + 9,
    marginTop: gap * 2,
    marginBottom: 2,
  });
  const code = {
    fontFamily: FONTS.regular,
    backgroundColor: colors.field,
    borderWidth: 0,
    borderRadius: 8,
  };
  const cell = {
    paddingHorizontal: 8,
    paddingVertical: 7,
    fontSize: 13,
    lineHeight: 20,
  };
  const marker = { marginLeft: 2, marginRight: 8, color: colors.muted };
  return {
    body: {
      color: colors.main,
      fontFamily: FONTS.regular,
      fontSize: 15,
      lineHeight: compact ? 24 : 26,
      marginVertical: -gap,
    },
    paragraph: { marginTop: gap, marginBottom: gap },
    strong,
    heading1: heading(compact ? 16 : 20),
    heading2: heading(compact ? 16 : 18),
    heading3: heading(compact ? 15 : 16),
    heading4: heading(15),
    heading5: heading(15),
    heading6: heading(15),
    list_item: { marginVertical: 2 },
    bullet_list_icon: marker,
    ordered_list_icon: marker,
    blockquote: {
      backgroundColor: colors.field,
      borderColor: colors["blue-solid"],
      borderLeftWidth: 3,
      marginLeft: 0,
      marginVertical: gap,
      paddingHorizontal: 12,
    },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
    hr: { backgroundColor: colors.line, marginVertical: gap },
    table: {
      borderColor: colors.line,
      borderBottomWidth: 0,
      borderRadius: 0,
      marginVertical: gap,
    },
    thead: { backgroundColor: colors.field },
    tr: { borderColor: colors.line },
    th: { ...cell, ...strong },
    td: cell,
  };
}

interface MarkdownProps {
  children: string;
  /** Tighter, for answers and chat. */
  compact?: boolean;
}

export function Markdown({ children, compact = false }: MarkdownProps) {
  return (
    <MarkdownDisplay
      markdownit={parser}
      style={stylesFor(useColors(), compact)}
    >
      {children}
    </MarkdownDisplay>
  );
}
