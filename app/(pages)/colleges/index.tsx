import { useLocalSearchParams } from "expo-router";

import { CollegeListScreen } from "@/components/college/college-list-screen";
import { filterFromLink } from "@/lib/library/college-filter";

export default function CollegesRoute() {
  const { text = "", ...link } = useLocalSearchParams();
  return (
    <CollegeListScreen
      initialText={String(text)}
      initialFilter={filterFromLink(link)}
    />
  );
}
