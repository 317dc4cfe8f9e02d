export { PlayerScreen as default } from "@/components/listening/player-screen";
