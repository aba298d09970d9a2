export { ReviewScreen as default } from "@/monitor/ReviewScreen";
