import { AccountScreen } from "@/components/account/account-screen";
import { MembersOnly } from "@/components/account/members-only";

export default function AccountRoute() {
  return (
    <MembersOnly>
      <AccountScreen />
    </MembersOnly>
  );
}
