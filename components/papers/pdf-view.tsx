import { useState } from "react";
import { View } from "react-native";
import Pdf from "react-native-pdf";

import { Text } from "@/components/ui/text";
import { useColors } from "@/hooks/use-theme";
import { logFault } from "@/services/log";
import type { CachedPaper } from "@/services/paper-shelf";
import { useStudyChoices } from "@/store/study";

import { Unreadable } from "./unreadable";

/** Enough to read one column of an A3 paper on a phone. */
const MAX_ZOOM = 6;

export function PdfView({ paper, uri }: CachedPaper) {
  const colors = useColors();
  const { pages, choose } = useStudyChoices();
  // The reader jumps whenever its page prop changes, so it is given only the page to open at.
  const [firstPage] = useState(pages[paper.id] ?? 1);
  const [position, setPosition] = useState("");
  const [hasFailed, setFailed] = useState(false);

  if (hasFailed) return <Unreadable />;
  return (
    <View className="flex-1">
      <Pdf
        source={{ uri }}
        page={firstPage}
        fitPolicy={0}
        maxScale={MAX_ZOOM}
        onPageChanged={(page, pageCount) => {
          setPosition(`${page} / ${pageCount}`);
          choose({ pages: { ...pages, [paper.id]: page } });
        }}
        onError={(error) => {
          logFault("papers", error);
          setFailed(true);
        }}
        style={{ flex: 1, backgroundColor: colors.page }}
      />
      <Text
        variant="caption"
        color="muted"
        className="min-h-7 py-1 text-center"
      >
        {position}
      </Text>
    </View>
  );
}
