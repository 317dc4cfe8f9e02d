export { VocabularyScreen as default } from "@/components/vocabulary/vocabulary-screen";
