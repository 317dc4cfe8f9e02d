export { DecideScreen as default } from "@/components/decide/decide-screen";
