export { ExposureScreen as default } from "@/exposure/ExposureScreen";
