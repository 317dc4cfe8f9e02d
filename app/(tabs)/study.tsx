export { StudyScreen as default } from "@/components/study/study-screen";
