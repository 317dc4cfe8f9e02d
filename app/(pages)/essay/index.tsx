export { EssayScreen as default } from "@/components/essay/essay-screen";
