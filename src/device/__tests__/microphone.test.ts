import {
  type AudioStreamBuffer,
  getRecordingPermissionsAsync,
  PermissionStatus,
  requestRecordingPermissionsAsync,
  setIsAudioActiveAsync,
} from "expo-audio";
import { Platform } from "react-native";
import type { PcmBuffer } from "@/acoustics/types";
import { createMicrophone } from "../microphone";

type BufferListener = (buffer: AudioStreamBuffer) => void;

const mockStreams: MockAudioStream[] = [];
const mockStartStream = jest.fn<Promise<void>, []>();

class MockAudioStream {
  readonly listeners = new Set<BufferListener>();
  isStreaming = false;
  isReleased = false;

  constructor(readonly options: unknown) {
    mockStreams.push(this);
  }

  async start() {
    await mockStartStream();
    this.isStreaming = true;
  }

  stop() {
    if (this.isReleased) throw new Error("Cannot use shared object that was already released");
    this.isStreaming = false;
  }

  release() {
    this.isReleased = true;
  }

  addListener(eventName: string, listener: BufferListener) {
    if (eventName === "audioStreamBuffer") this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitBuffer(samples: number[], { sampleRate = 48_000, channels = 1 } = {}) {
    const data = new Float32Array(samples).buffer;
    this.listeners.forEach((listener) => listener({ data, sampleRate, channels, timestamp: 0 }));
  }
}

jest.mock("expo-audio", () => ({
  // A getter, because Jest hoists this factory above the class.
  get AudioModule() {
    return { AudioStream: MockAudioStream };
  },
  PermissionStatus: jest.requireActual<{ PermissionStatus: unknown }>("expo").PermissionStatus,
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

const { DENIED, GRANTED, UNDETERMINED } = PermissionStatus;
const reportError = jest.fn();

function getFirstStream(): MockAudioStream {
  const [stream] = mockStreams;
  if (!stream) throw new Error("No AudioStream was constructed");
  return stream;
}

async function startMicrophone() {
  const microphone = createMicrophone(reportError);
  const buffers: PcmBuffer[] = [];
  await microphone.start((buffer) => buffers.push(buffer));
  return { microphone, buffers, stream: getFirstStream() };
}

function setSystemPermission(status: PermissionStatus, canAskAgain: boolean) {
  const response = { status, canAskAgain, granted: status === GRANTED, expires: "never" as const };
  jest.mocked(getRecordingPermissionsAsync).mockResolvedValue(response);
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue(response);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(setIsAudioActiveAsync).mockResolvedValue();
  mockStreams.length = 0;
});

it("has the baseline of its platform", () => {
  const androidBaselineDb = 90 - 20 * Math.log10(2500 / 32_768);

  expect(createMicrophone(reportError).baselineDb).toBeCloseTo(Platform.OS === "ios" ? 117 : androidBaselineDb, 2);
});

describe("permission", () => {
  it.each([
    { situation: "a fresh install", status: UNDETERMINED, canAskAgain: true, expected: "undetermined" },
    { situation: "a grant", status: GRANTED, canAskAgain: true, expected: "granted" },
    { situation: "an expired one-time grant", status: DENIED, canAskAgain: true, expected: "undetermined" },
    { situation: "a permanent refusal", status: DENIED, canAskAgain: false, expected: "denied" },
  ])("is $expected after $situation", async ({ status, canAskAgain, expected }) => {
    setSystemPermission(status, canAskAgain);

    expect(await createMicrophone(reportError).getPermission()).toBe(expected);
  });

  it.each([
    { status: GRANTED, canAskAgain: true },
    { status: DENIED, canAskAgain: true },
    { status: DENIED, canAskAgain: false },
  ])("resolves a request to $status when canAskAgain is $canAskAgain", async ({ status, canAskAgain }) => {
    setSystemPermission(status, canAskAgain);

    expect(await createMicrophone(reportError).requestPermission()).toBe(status);
  });

  it("stays denied after a refusal although Android could ask again", async () => {
    const microphone = createMicrophone(reportError);
    setSystemPermission(DENIED, true);
    await microphone.requestPermission();

    expect(await microphone.getPermission()).toBe("denied");
  });

  it("follows a grant in the system settings after a refusal", async () => {
    const microphone = createMicrophone(reportError);
    setSystemPermission(DENIED, false);
    await microphone.requestPermission();

    setSystemPermission(GRANTED, true);

    expect(await microphone.getPermission()).toBe("granted");
  });
});

describe("stream", () => {
  it("requests mono float32 at 48 kHz", async () => {
    const { stream } = await startMicrophone();

    expect(stream.options).toEqual({ sampleRate: 48_000, channels: 1, encoding: "float32" });
  });

  it("delivers samples with the actual sample rate", async () => {
    const { stream, buffers } = await startMicrophone();

    stream.emitBuffer([0.5, -0.25], { sampleRate: 44_100 });

    expect(buffers).toEqual([{ samples: new Float32Array([0.5, -0.25]), sampleRate: 44_100 }]);
  });

  it("delivers the first channel of a planar buffer", async () => {
    const { stream, buffers } = await startMicrophone();

    stream.emitBuffer([0.5, 0.25, -1, -1], { channels: 2 });

    expect(buffers[0]?.samples).toEqual(new Float32Array([0.5, 0.25]));
  });

  it("stops and releases the native stream", async () => {
    const { microphone, stream } = await startMicrophone();

    microphone.stop();

    expect(stream).toMatchObject({ isStreaming: false, isReleased: true });
  });

  it("ignores a second stop", async () => {
    const { microphone } = await startMicrophone();
    microphone.stop();

    expect(() => microphone.stop()).not.toThrow();
  });

  it("drops a buffer that was queued before stop", async () => {
    const { microphone, stream, buffers } = await startMicrophone();

    microphone.stop();
    stream.emitBuffer([0.5]);

    expect(buffers).toEqual([]);
  });

  it("keeps a queued buffer out of the next start", async () => {
    const { microphone, stream } = await startMicrophone();
    const onBuffer = jest.fn();
    microphone.stop();
    await microphone.start(onBuffer);

    stream.emitBuffer([0.5]);

    expect(onBuffer).not.toHaveBeenCalled();
  });
});

describe("failed start", () => {
  const startError = new Error("The microphone is likely held by another app or by the system");

  beforeEach(() => mockStartStream.mockRejectedValue(startError));

  it("leaves no stream or listener", async () => {
    await expect(startMicrophone()).rejects.toBe(startError);

    expect(getFirstStream()).toMatchObject({ isReleased: true, listeners: new Set() });
  });

  it("deactivates the audio session on iOS alone", async () => {
    await expect(startMicrophone()).rejects.toBe(startError);

    expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual(Platform.OS === "ios" ? [[false]] : []);
  });

  it("reports a failed deactivation separately from the start error", async () => {
    const deactivationError = new Error("Session deactivation failed");
    jest.mocked(setIsAudioActiveAsync).mockRejectedValue(deactivationError);

    await expect(startMicrophone()).rejects.toBe(startError);

    expect(reportError.mock.calls).toEqual(Platform.OS === "ios" ? [[deactivationError]] : []);
  });
});
