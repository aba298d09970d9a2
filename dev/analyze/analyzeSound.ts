import { decode } from "wav-decoder";
import { SoundAccumulator } from "@/acoustics/SoundAccumulator";
import { SoundMeter } from "@/acoustics/SoundMeter";
import { SpectrumAnalyzer } from "@/acoustics/SpectrumAnalyzer";
import { averageSpectra } from "@/acoustics/thirdOctaveBands";
import { FREQUENCY_WEIGHTINGS, type FrequencyWeighting, type PcmBuffer, type SoundFrame } from "@/acoustics/types";
import { DEFAULT_MARGIN_DB, IncidentDetector } from "@/incidents/IncidentDetector";
import { MS_PER_SECOND } from "@/time/units";

/** The measuring code works in dB SPL. The file is measured with this baseline, which the report subtracts again. */
const BASELINE_DB = 150;
const BUFFER_SEC = 0.1;

function decodeWav(bytes: Buffer): PcmBuffer {
  const { sampleRate, channelData } = decode.sync(bytes, { symmetric: true });
  const [samples] = channelData;
  if (!samples || channelData.length > 1) throw new Error(`Expected 1 channel, but found ${channelData.length}.`);
  return { samples, sampleRate };
}

function createWeightingReport(weighting: FrequencyWeighting) {
  const fastAccumulator = new SoundAccumulator(weighting, "fast");
  const slowAccumulator = new SoundAccumulator(weighting, "slow");
  return {
    addFrame(frame: SoundFrame) {
      fastAccumulator.add(frame);
      slowAccumulator.add(frame);
    },
    getResult() {
      const fast = fastAccumulator.getStatistics();
      const slow = slowAccumulator.getStatistics();
      if (!fast || !slow) throw new Error("The file holds less than 100 ms of signal.");
      const { leq, peak, l10, l50, l90 } = fast;
      const levels = Object.entries({ leq, fastMax: fast.max, slowMax: slow.max, peak, l10, l50, l90 });
      return {
        statistics: fast,
        levelsDbfs: Object.fromEntries(levels.map(([name, levelDb]) => [name, levelDb - BASELINE_DB])),
      };
    },
  };
}

/** Measures a WAV file with the app's sound path. Levels are in dBFS. */
export function analyzeSound(bytes: Buffer) {
  const { samples, sampleRate } = decodeWav(bytes);
  const reports = { A: createWeightingReport("A"), C: createWeightingReport("C"), Z: createWeightingReport("Z") };
  const analyzer = new SpectrumAnalyzer(sampleRate);
  const spectra: number[][] = [];
  const incidents: { startSec: number; endSec: number }[] = [];
  const detector = new IncidentDetector(DEFAULT_MARGIN_DB, ({ startMs, endMs }) =>
    incidents.push({ startSec: startMs / MS_PER_SECOND, endSec: endMs / MS_PER_SECOND }),
  );

  let position = 0;
  const meter = new SoundMeter({
    sampleRate,
    referenceDb: BASELINE_DB,
    onFrame(frame, pcm) {
      for (const report of Object.values(reports)) report.addFrame(frame);
      detector.addSound(frame, (position / sampleRate) * MS_PER_SECOND);
      const spectrum = analyzer.processFrame(pcm.samples, 0);
      if (spectrum) spectra.push(spectrum);
    },
  });
  meter.setWeightings(FREQUENCY_WEIGHTINGS);
  while (position < samples.length) {
    const buffer = samples.subarray(position, position + Math.round(sampleRate * BUFFER_SEC));
    position += buffer.length;
    meter.processSamples(buffer);
  }
  detector.closeIncident();

  const { statistics, levelsDbfs } = reports.A.getResult();
  return {
    durationSec: statistics.durationSec,
    overloaded: statistics.isOverloaded,
    A: levelsDbfs,
    C: reports.C.getResult().levelsDbfs,
    Z: reports.Z.getResult().levelsDbfs,
    thirdOctaveLeq: averageSpectra(spectra),
    incidents,
  };
}
