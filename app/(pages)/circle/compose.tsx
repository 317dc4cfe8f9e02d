import { MembersOnly } from "@/components/account/members-only";
import { ComposeScreen } from "@/components/circle/compose-screen";

export default function ComposeRoute() {
  return (
    <MembersOnly>
      <ComposeScreen />
    </MembersOnly>
  );
}
