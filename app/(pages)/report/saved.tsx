export { SavedScreen as default } from "@/components/report/saved-screen";
