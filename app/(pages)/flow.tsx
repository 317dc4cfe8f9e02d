export { FlowScreen as default } from "@/components/flow/flow-screen";
