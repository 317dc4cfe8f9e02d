export { GradingScreen as default } from "@/components/essay/grading-screen";
