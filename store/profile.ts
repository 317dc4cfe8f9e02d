import { create } from "zustand";

import type { Sql } from "@/db/database";
import { savedProfile } from "@/db/user/profile";
import type { Profile } from "@/lib/admission/profile";

/** The database's profile row, held in memory because nearly every screen starts from it. */
export const useProfileStore = create<{ profile: Profile | null }>(() => ({
  profile: null,
}));

export async function reloadProfile(db: Sql): Promise<void> {
  useProfileStore.setState({ profile: await savedProfile.read(db) });
}
