import { ShareScreen } from "@/components/report/share-screen";
import { WithReport } from "@/components/report/with-report";

export default function ShareRoute() {
  return <WithReport screen={ShareScreen} />;
}
