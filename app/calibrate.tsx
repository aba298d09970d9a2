export { CalibrationSheet as default } from "@/settings/CalibrationSheet";
