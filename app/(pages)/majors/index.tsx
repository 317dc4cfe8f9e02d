import { useLocalSearchParams } from "expo-router";

import { MajorListScreen } from "@/components/major/major-list-screen";

export default function MajorsRoute() {
  const { text = "" } = useLocalSearchParams();
  return <MajorListScreen initialText={String(text)} />;
}
