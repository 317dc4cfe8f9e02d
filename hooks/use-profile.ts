import { savedProfile } from "@/db/user/profile";
import type { Profile } from "@/lib/admission/profile";
import { useProfileStore } from "@/store/profile";

import { useLocalMutation } from "./use-database";

/** The saved profile. It is read before the first screen, so null means that there is none. */
export function useProfile(): Profile | null {
  return useProfileStore((store) => store.profile);
}

export function useSaveProfile() {
  return useLocalMutation(["profile"], (db, profile: Profile) => {
    // Shown at once: the report must not wait for the disk.
    useProfileStore.setState({ profile });
    return savedProfile.write(db, profile);
  });
}
