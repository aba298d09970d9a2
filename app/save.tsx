export { SaveSheet as default } from "@/save/SaveSheet";
