import { BandScreen } from "@/components/report/band-screen";
import { WithReport } from "@/components/report/with-report";

export default function BandRoute() {
  return <WithReport screen={BandScreen} />;
}
