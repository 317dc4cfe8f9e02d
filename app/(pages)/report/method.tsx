export { MethodScreen as default } from "@/components/report/method-screen";
