import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { CollegeRow } from "@/components/college/college-row";
import { MajorRow } from "@/components/major/major-row";
import { Card } from "@/components/ui/card";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { Section } from "@/components/ui/section";
import type { CollegeIndex } from "@/db/reference/college-index";
import type { MajorIndex } from "@/db/reference/major-index";

import { MatchingReading } from "./reading";

const SHOWN = 4;

interface LibraryResultsProps {
  text: string;
  collegeIndex: CollegeIndex;
  majorIndex: MajorIndex;
}

/** The first few colleges and majors that match, or else answers and articles, and a way to ask the assistant. */
export function LibraryResults({
  text,
  collegeIndex,
  majorIndex,
}: LibraryResultsProps) {
  const { t } = useTranslation();
  const colleges = collegeIndex.search(text);
  const majors = majorIndex.search(text);

  const seeAll = (pathname: "/colleges" | "/majors", total: number) =>
    total > SHOWN
      ? {
          label: t("library.home.allResults", { total }),
          onPress: () => router.push({ pathname, params: { text } }),
        }
      : undefined;

  // Rows are keyed by position, so that a keystroke only refills them.
  const sections = [
    colleges.length > 0 && (
      <Section
        key="colleges"
        title={t("library.home.foundColleges")}
        action={seeAll("/colleges", colleges.length)}
      >
        <Card flush>
          {colleges.slice(0, SHOWN).map((college, index) => (
            <CollegeRow key={index} college={college} className="px-3" />
          ))}
        </Card>
      </Section>
    ),
    majors.length > 0 && (
      <Section
        key="majors"
        title={t("library.home.foundMajors")}
        action={seeAll("/majors", majors.length)}
      >
        <Card flush>
          {majors.slice(0, SHOWN).map((major, index) => (
            <MajorRow key={index} major={major} className="px-3" />
          ))}
        </Card>
      </Section>
    ),
  ];

  return (
    <>
      {/* 计算机 and 会计 are also parts of colleges' names, but whoever types them wants the major. */}
      {majorIndex.isName(text) ? sections.reverse() : sections}
      {colleges.length + majors.length === 0 && <MatchingReading text={text} />}
      <MenuGroup>
        <MenuRow
          icon="chatbubble-ellipses"
          label={t("library.home.ask")}
          detail={t("library.home.askDetail")}
          onPress={() =>
            router.push({ pathname: "/assistant", params: { question: text } })
          }
        />
      </MenuGroup>
    </>
  );
}
