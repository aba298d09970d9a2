import { getDateKey, type Timestamp } from "./timestamp";

/** Returns the local date and time as they appear in a file name: `2027-01-10-2341`. */
export function formatFileTime(timestamp: Timestamp): string {
  return `${getDateKey(timestamp)}-${timestamp.slice(11, 13)}${timestamp.slice(14, 16)}`;
}
