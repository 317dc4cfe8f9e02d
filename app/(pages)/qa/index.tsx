import { useLocalSearchParams } from "expo-router";

import { QaScreen } from "@/components/knowledge/qa-screen";

export default function QaRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <QaScreen linkedId={id} />;
}
