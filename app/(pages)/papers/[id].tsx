export { ReaderScreen as default } from "@/components/papers/reader-screen";
