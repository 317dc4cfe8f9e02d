import { VerdictScreen } from "@/components/report/verdict-screen";
import { WithReport } from "@/components/report/with-report";

export default function VerdictRoute() {
  return <WithReport screen={VerdictScreen} />;
}
