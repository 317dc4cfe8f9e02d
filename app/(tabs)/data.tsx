export { DataScreen as default } from "@/components/lookup/data-screen";
