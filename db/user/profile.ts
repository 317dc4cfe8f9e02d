import type { Profile } from "@/lib/admission/profile";

import { singleRecord } from "./single-record";

export const savedProfile = singleRecord<Profile>("user_profile", "profile");
