import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TabPage } from "@/components/layout/tab-page";
import { Loaded } from "@/components/ui/states";
import { SearchField } from "@/components/ui/text-field";
import { useColleges } from "@/hooks/use-colleges";
import { useMajors } from "@/hooks/use-majors";

import { LibraryEntries } from "./library-entries";
import { LibraryResults } from "./library-results";
import { FeaturedReading } from "./reading";

export function LibraryScreen() {
  const { t } = useTranslation();
  const colleges = useColleges();
  const majors = useMajors();
  const [text, setText] = useState("");
  const isSearching = text.trim() !== "";

  return (
    <TabPage
      title={t("common.tabs.library")}
      subtitle={t("library.home.subtitle")}
    >
      <SearchField
        label={t("library.home.search")}
        value={text}
        onChangeText={setText}
      />
      {isSearching && (
        <Loaded query={colleges}>
          {(collegeIndex) => (
            <Loaded query={majors}>
              {(majorIndex) => (
                <LibraryResults
                  text={text}
                  collegeIndex={collegeIndex}
                  majorIndex={majorIndex}
                />
              )}
            </Loaded>
          )}
        </Loaded>
      )}
      {/* Hidden, not removed, so that clearing the field brings it back at once. */}
      <View className={isSearching ? "hidden" : "gap-5"}>
        <LibraryEntries />
        <FeaturedReading />
      </View>
    </TabPage>
  );
}
