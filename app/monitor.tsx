export { MonitorScreen as default } from "@/monitor/MonitorScreen";
