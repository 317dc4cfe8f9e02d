export { HistoryScreen as default } from "@/components/essay/history-screen";
