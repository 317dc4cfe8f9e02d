import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { ResultList } from "@/components/library/result-list";
import { EmptyState, Loaded } from "@/components/ui/states";
import { SearchField } from "@/components/ui/text-field";
import { useMajors } from "@/hooks/use-majors";

import { MajorRow } from "./major-row";
import { MajorTree } from "./major-tree";

/** The tree opens on 工学, which holds a third of the catalogue. */
const ENGINEERING = "08";

export function MajorListScreen({ initialText }: { initialText: string }) {
  const { t } = useTranslation();
  const majors = useMajors();
  const [text, setText] = useState(initialText);
  const [disciplineCode, setDisciplineCode] = useState(ENGINEERING);

  return (
    <Page
      title={t("library.majors.title")}
      scroll={false}
      top={
        <SearchField
          label={t("library.majors.search")}
          value={text}
          onChangeText={setText}
        />
      }
    >
      <Loaded query={majors}>
        {({ all, search }) =>
          text.trim() === "" ? (
            <MajorTree
              majors={all}
              disciplineCode={disciplineCode}
              onDisciplineChange={setDisciplineCode}
            />
          ) : (
            <ResultList
              items={search(text)}
              request={text}
              renderItem={(major) => <MajorRow major={major} />}
              empty={
                <EmptyState
                  icon="search-outline"
                  title={t("library.majors.none")}
                  hint={t("library.majors.noneHint")}
                />
              }
            />
          )
        }
      </Loaded>
    </Page>
  );
}
