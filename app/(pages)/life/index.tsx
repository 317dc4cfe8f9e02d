export { LifeScreen as default } from "@/components/life/life-screen";
