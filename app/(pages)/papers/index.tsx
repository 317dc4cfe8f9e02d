export { PapersScreen as default } from "@/components/papers/papers-screen";
