import { useLocalSearchParams } from "expo-router";

import { MajorScreen } from "@/components/major/major-screen";

export default function MajorRoute() {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <MajorScreen code={code} />;
}
