import { useLocalSearchParams } from "expo-router";

import NotFound from "@/app/+not-found";
import { LegalScreen } from "@/components/legal/legal-screen";
import { LEGAL_PAGES } from "@/lib/legal/edition";

export default function LegalRoute() {
  const params = useLocalSearchParams();
  const page = LEGAL_PAGES.find((name) => name === params.page);
  return page ? <LegalScreen page={page} /> : <NotFound />;
}
