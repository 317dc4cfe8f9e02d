import { useLocalSearchParams } from "expo-router";

import { REVIEW_CATEGORIES } from "@/api/contract/circle";
import { useCollege } from "@/hooks/use-colleges";
import { useCircle } from "@/store/circle";

/** The college and kind of review that the address names. With no college named, it is the user's own. */
export function usePlace() {
  const params = useLocalSearchParams<{
    collegeId?: string;
    category?: string;
  }>();
  const ownCollegeId = useCircle((state) => state.collegeId);
  return {
    college: useCollege(params.collegeId ?? ownCollegeId),
    category: REVIEW_CATEGORIES.find(
      (category) => category === params.category,
    ),
  };
}
