export { RecordScreen as default } from "@/history/RecordScreen";
