export { CountdownsScreen as default } from "@/components/countdowns/countdowns-screen";
