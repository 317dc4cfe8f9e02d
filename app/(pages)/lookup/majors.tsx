export { MajorScoresScreen as default } from "@/components/lookup/majors/major-scores-screen";
