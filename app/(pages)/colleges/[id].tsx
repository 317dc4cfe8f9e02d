import { useLocalSearchParams } from "expo-router";

import { CollegeScreen } from "@/components/college/detail/college-screen";

export default function CollegeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CollegeScreen id={id} />;
}
