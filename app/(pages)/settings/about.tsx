export { AboutScreen as default } from "@/components/me/about-screen";
