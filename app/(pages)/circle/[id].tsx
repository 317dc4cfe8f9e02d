import { MembersOnly } from "@/components/account/members-only";
import { ThreadScreen } from "@/components/circle/thread-screen";

export default function ThreadRoute() {
  return (
    <MembersOnly>
      <ThreadScreen />
    </MembersOnly>
  );
}
