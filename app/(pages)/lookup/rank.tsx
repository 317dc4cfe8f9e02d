export { RankScreen as default } from "@/components/lookup/rank/rank-screen";
