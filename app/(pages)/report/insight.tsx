import { InsightScreen } from "@/components/report/insight-screen";
import { WithReport } from "@/components/report/with-report";

export default function InsightRoute() {
  return <WithReport screen={InsightScreen} />;
}
