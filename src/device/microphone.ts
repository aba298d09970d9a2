import {
  AudioModule,
  type AudioStreamBuffer,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setIsAudioActiveAsync,
} from "expo-audio";
import { Platform } from "react-native";
import type { PcmBuffer } from "@/acoustics/types";
import type { Microphone, Services } from "@/services/types";

/** Android CDD 5.4.2: on the VOICE_RECOGNITION source, 90 dB SPL at 1 kHz gives an RMS of 2500 in 16-bit samples. */
const ANDROID_BASELINE_DB = 112.35;
/** ResearchKit's SPL meter assumes −23.3 dBFS at 94 dB SPL in measurement mode. Apple specifies no sensitivity. */
const IOS_BASELINE_DB = 117;

const STREAM_OPTIONS = { sampleRate: 48_000, channels: 1, encoding: "float32" };

/**
 * `channels` exceeds 1 only when iOS cannot create a converter. It then delivers the input node's own format, which
 * is planar, although expo-audio documents it as interleaved.
 */
function readFirstChannel({ data, channels, sampleRate }: AudioStreamBuffer): PcmBuffer {
  const frameCount = data.byteLength / Float32Array.BYTES_PER_ELEMENT / channels;
  return { samples: new Float32Array(data, 0, frameCount), sampleRate };
}

export function createMicrophone(reportError: Services["reportError"]): Microphone {
  let wasRequestRefused = false;
  let closeStream: (() => void) | null = null;

  return {
    baselineDb: Platform.OS === "ios" ? IOS_BASELINE_DB : ANDROID_BASELINE_DB,

    async getPermission() {
      const { granted, canAskAgain } = await getRecordingPermissionsAsync();
      if (granted) return "granted";
      // Android reports an expired one-time grant and a first refusal alike: "denied" with `canAskAgain`.
      return canAskAgain && !wasRequestRefused ? "undetermined" : "denied";
    },

    async requestPermission() {
      const { granted } = await requestRecordingPermissionsAsync();
      wasRequestRefused = !granted;
      return granted ? "granted" : "denied";
    },

    async start(onBuffer) {
      // Native code can emit queued buffers after `stop`. With one stream per start, they have no listener.
      // eslint-disable-next-line import/namespace -- AudioModule is an object, which the rule takes for a namespace.
      const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
      try {
        await stream.start();
      } catch (error) {
        stream.release();
        // A failed start leaves the iOS audio session active, which keeps other apps silent.
        if (Platform.OS === "ios") await setIsAudioActiveAsync(false).catch(reportError);
        throw error;
      }

      const subscription = stream.addListener("audioStreamBuffer", (buffer) => onBuffer(readFirstChannel(buffer)));
      closeStream = () => {
        subscription.remove();
        stream.stop();
        stream.release();
      };
    },

    stop() {
      closeStream?.();
      closeStream = null;
    },
  };
}
