export { EditRecordSheet as default } from "@/history/EditRecordSheet";
