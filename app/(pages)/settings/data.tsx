export { AboutDataScreen as default } from "@/components/lookup/about/about-data-screen";
