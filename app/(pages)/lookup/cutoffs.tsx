export { CutoffsScreen as default } from "@/components/lookup/cutoffs/cutoffs-screen";
