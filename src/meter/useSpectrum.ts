import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { MAX_DISPLAY_DB } from "@/acoustics/soundScale";
import { SpectrumAnalyzer } from "@/acoustics/SpectrumAnalyzer";
import { averageSpectra, NOMINAL_FREQUENCIES_HZ } from "@/acoustics/thirdOctaveBands";
import { clampValue } from "@/series/numbers";
import { useMeterValue, useSession } from "@/session/hooks";
import { MS_PER_SECOND } from "@/time/units";
import { getAxisFraction } from "@/ui/charts/axes";

const SPECTRA_PER_SECOND = 5;
const BAR_ANIMATION = { duration: MS_PER_SECOND / SPECTRA_PER_SECOND };
/** The range from the floor to the top of the chart. The top follows the strongest band. */
const RANGE_DB = 50;
const MIN_TOP_DB = 55;
const HEADROOM_DB = 3;
/** How far the top falls with each spectrum, so that the bars do not jump after a short loud sound. */
const TOP_RELEASE_DB = 0.5;
const EMPTY_FRACTIONS: number[] = NOMINAL_FREQUENCIES_HZ.map(() => 0);

const clampBandLevel = (levelDb: number) => clampValue(levelDb, 0, MAX_DISPLAY_DB);

interface Spectrum {
  /** Each bar's height from 0 to 1. It changes five times a second on the UI thread, without a render. */
  fractions: SharedValue<number[]>;
  /** Each band's level in dB(Z) over the last second; null before the first spectrum. */
  levelsDb: number[] | null;
}

/** Analyses the sound while the Meter is focused and measuring, and at no other time. */
export function useSpectrum(): Spectrum {
  const { soundInput } = useSession();
  const isMeasuring = useMeterValue(({ sound }) => sound.kind === "measuring");
  const isActive = useIsFocused() && isMeasuring;
  const fractions = useSharedValue(EMPTY_FRACTIONS);
  const [levelsDb, setLevelsDb] = useState<number[] | null>(null);

  useEffect(() => {
    if (!isActive) return;
    let analyzer: SpectrumAnalyzer | undefined;
    let recentSpectra: number[][] = [];
    let spectrumCount = 0;
    let topDb = MIN_TOP_DB;
    return soundInput.subscribe({
      onFrame(_frame, { samples, sampleRate }) {
        if (analyzer?.sampleRate !== sampleRate) analyzer = new SpectrumAnalyzer(sampleRate);
        const spectrum = analyzer.processFrame(samples, soundInput.referenceDb);
        if (!spectrum) return;

        topDb = Math.max(MIN_TOP_DB, topDb - TOP_RELEASE_DB, Math.max(...spectrum) + HEADROOM_DB);
        const axis = { min: topDb - RANGE_DB, max: topDb };
        fractions.set(
          withTiming(
            spectrum.map((levelDb) => getAxisFraction(axis, levelDb)),
            BAR_ANIMATION,
          ),
        );
        recentSpectra = [...recentSpectra, spectrum].slice(-SPECTRA_PER_SECOND);
        if (spectrumCount++ % SPECTRA_PER_SECOND === 0) setLevelsDb(averageSpectra(recentSpectra).map(clampBandLevel));
      },
    });
  }, [fractions, isActive, soundInput]);

  return { fractions, levelsDb };
}
