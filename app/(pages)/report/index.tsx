import { ReportScreen } from "@/components/report/report-screen";
import { WithReport } from "@/components/report/with-report";

export default function ReportRoute() {
  return <WithReport screen={ReportScreen} />;
}
