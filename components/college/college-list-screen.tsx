import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CompareBar } from "@/components/compare/compare-bar";
import { Page } from "@/components/layout/page";
import { ResultList } from "@/components/library/result-list";
import { IconButton } from "@/components/ui/button";
import { EmptyState, Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { SearchField } from "@/components/ui/text-field";
import { Touchable } from "@/components/ui/touchable";
import { useColleges } from "@/hooks/use-colleges";
import { useCompare } from "@/hooks/use-compare";
import type { College } from "@/lib/admission/college";
import {
  type CollegeFilter,
  countChosen,
  matchesFilter,
  NO_FILTER,
} from "@/lib/library/college-filter";

import { CollegeFilters } from "./college-filters";
import { CollegeRow } from "./college-row";

interface PickableRowProps {
  college: College;
  picked: boolean;
  onToggle: (college: College) => void;
}

function PickableRow({ college, picked, onToggle }: PickableRowProps) {
  const { t } = useTranslation();
  return (
    <View className="justify-center">
      <CollegeRow college={college} className="pl-4 pr-12" />
      <IconButton
        icon={picked ? "checkmark-circle" : "add-circle-outline"}
        size={24}
        color={picked ? "blue" : "muted"}
        label={t(
          picked ? "library.compare.removeNamed" : "library.compare.addNamed",
          { name: college.name },
        )}
        onPress={() => onToggle(college)}
        className="absolute right-1.5"
      />
    </View>
  );
}

export function CollegeListScreen({
  initialText,
  initialFilter,
}: {
  initialText: string;
  initialFilter: CollegeFilter;
}) {
  const { t } = useTranslation();
  const colleges = useColleges();
  const compare = useCompare();
  const [text, setText] = useState(initialText);
  const [filter, setFilter] = useState(initialFilter);

  const found = colleges.data?.search(text) ?? [];
  const listed = found.filter((college) => matchesFilter(college, filter));
  const clearFilter = {
    label: t("library.filter.clear"),
    onPress: () => setFilter(NO_FILTER),
  };

  const empty =
    found.length > 0 ? (
      <EmptyState
        icon="options-outline"
        title={t("library.filter.none")}
        hint={t("library.filter.noneHint", { total: found.length })}
        action={clearFilter}
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title={t("library.colleges.none")}
        hint={t("library.colleges.noneHint")}
      />
    );

  return (
    <Page
      title={t("library.colleges.title")}
      scroll={false}
      top={
        <>
          <SearchField
            label={t("library.colleges.search")}
            value={text}
            onChangeText={setText}
          />
          <CollegeFilters
            filter={filter}
            onChange={setFilter}
            count={listed.length}
          />
        </>
      }
      footer={compare.colleges.length > 0 && <CompareBar />}
    >
      {listed.length > 0 && (
        <View className="z-10 min-h-8 flex-row items-center justify-between gap-3 px-4">
          <Text role="status" variant="caption" color="muted">
            {t("library.colleges.count", { total: listed.length })}
          </Text>
          {countChosen(filter) > 0 ? (
            <Touchable
              role="button"
              onPress={clearFilter.onPress}
              className="-my-1.5 min-h-11 justify-center"
            >
              <Text variant="caption" strong color="blue">
                {clearFilter.label}
              </Text>
            </Touchable>
          ) : (
            <Text variant="caption" color="muted">
              {t("library.compare.howToAdd")}
            </Text>
          )}
        </View>
      )}
      <Loaded query={colleges}>
        {() => (
          <ResultList
            items={listed}
            request={JSON.stringify([text, filter])}
            renderItem={(college) => (
              <PickableRow
                college={college}
                picked={compare.has(college)}
                onToggle={compare.toggle}
              />
            )}
            empty={empty}
          />
        )}
      </Loaded>
    </Page>
  );
}
