import type { ReactNode } from "react";
import type { View } from "react-native";
import type { PcmBuffer } from "@/acoustics/types";
import type { Clock } from "@/time/clock";
import type { AccelerationSample } from "@/vibration/types";

export type Unsubscribe = () => void;

/** `undetermined`: the system dialog has not been answered. `denied`: the user must change the system settings. */
export type MicrophonePermission = "granted" | "denied" | "undetermined";

export interface Microphone {
  /** The sound pressure level in dB that corresponds to 0 dBFS. */
  readonly baselineDb: number;
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  /** Starts the stream. The caller must await the result before it calls `stop` or `start` again. */
  start(onBuffer: (buffer: PcmBuffer) => void): Promise<void>;
  /** Stops the stream; no buffer is delivered afterwards. Does nothing unless `start` has resolved. */
  stop(): void;
}

export interface Accelerometer {
  isAvailable(): Promise<boolean>;
  /** Runs the sensor until the result is called. */
  subscribe(onSample: (sample: AccelerationSample) => void): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Returns the keys in no particular order. */
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
}

export type FileType = "png" | "csv" | "pdf";

export interface SharedFileName {
  /** The file name without its extension. */
  baseName: string;
  type: FileType;
}

/** Both methods resolve when the system share sheet closes, also if the user cancels it. */
export interface FileSharer {
  shareFile(uri: string, name: SharedFileName): Promise<void>;
  /** Encodes `text` as UTF-8. */
  shareText(text: string, name: SharedFileName): Promise<void>;
}

export interface ViewCapture {
  /** Renders a laid-out view to a temporary PNG file of the given size and returns its URI. */
  capturePng(view: View, size: { widthPx: number; heightPx: number }): Promise<string>;
}

export interface PageFormat {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

export interface PdfPrinter {
  /** Renders `html` to a temporary PDF file and returns its URI. */
  printHtml(html: string, page: PageFormat): Promise<string>;
}

export interface Haptics {
  playTap(): Promise<void>;
  playWarning(): Promise<void>;
}

export interface WakeLock {
  /** Keeps the screen on until `release` is called with the same `tag`. */
  acquire(tag: string): Promise<void>;
  release(tag: string): Promise<void>;
}

/** `inactive` is iOS's state under a system dialog or the call screen; sensors keep running in it. */
export type LifecycleState = "active" | "inactive" | "background";

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(onChange: (state: LifecycleState) => void): Unsubscribe;
}

export interface AdSlot {
  /** Resolves to the banner, or to null when there is none. It may reject or never settle. */
  show(): Promise<ReactNode>;
  hide(): void;
}

/** Everything that the app needs from the phone. An entry point supplies it to `<App>`. */
export interface Services {
  microphone: Microphone;
  accelerometer: Accelerometer;
  storage: KeyValueStorage;
  fileSharer: FileSharer;
  viewCapture: ViewCapture;
  pdfPrinter: PdfPrinter;
  haptics: Haptics;
  wakeLock: WakeLock;
  lifecycle: AppLifecycle;
  adSlot: AdSlot;
  clock: Clock;
  /** The phone's model name, or null if the system does not report one. */
  deviceModel: string | null;
  createId: () => string;
  openSystemSettings: () => Promise<void>;
  /** Writes an error to the device log. The caller still decides what the user sees. */
  reportError: (error: unknown) => void;
}
