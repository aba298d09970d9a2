export { ReviewSaveSheet as default } from "@/monitor/ReviewSaveSheet";
