export { ListeningScreen as default } from "@/components/listening/listening-screen";
