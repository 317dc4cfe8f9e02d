import { MembersOnly } from "@/components/account/members-only";
import { CircleScreen } from "@/components/circle/circle-screen";

export default function CircleRoute() {
  return (
    <MembersOnly>
      <CircleScreen />
    </MembersOnly>
  );
}
