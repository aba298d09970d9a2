import type { SoundFrame } from "@/acoustics/types";
import { type DoseDay, getNoiseDose, getSoundIncrement, getVibrationIncrement } from "@/dose/doseDay";
import { getUncountedSec } from "@/dose/safeTime";
import { EU_LIMIT_VALUE, getA8 } from "@/dose/vibrationExposure";
import { hasReached } from "@/series/duration";
import { convertDbToPower, convertPowerToDb } from "@/series/numbers";
import { RollingMean } from "@/series/RollingMean";
import type { AppStore } from "@/store/createStore";
import { getDoseDay } from "@/store/doseSlice";
import type { VibrationReading } from "@/vibration/types";
import type { DoseLedger } from "./DoseLedger";

const INCREMENT_SEC = 1;
const EXPOSURE_WINDOW_SEC = 60;

/** The A-weighted sound of the last 60 s, from which the safe time is estimated. */
export interface RecentExposure {
  levelDba: number;
  isOverloaded: boolean;
}

const createEnergySum = () => ({ energy: 0, durationSec: 0 });

/** Adds each second of sound and vibration to the day's dose. */
export class DoseRecorder {
  private sound = createEnergySum();
  private vibration = createEnergySum();
  private recentPower = new RollingMean(EXPOSURE_WINDOW_SEC);
  private secSinceOverload = Infinity;

  constructor(
    private readonly store: AppStore,
    private readonly ledger: DoseLedger,
    private readonly onLimitReached: () => void,
  ) {}

  addSound({ levels, durationSec, isOverloaded }: SoundFrame): void {
    const power = convertDbToPower(levels.A.leqDb);
    this.recentPower.add(power, durationSec);
    this.secSinceOverload = isOverloaded ? 0 : this.secSinceOverload + durationSec;
    this.sound.energy += power * durationSec;
    this.sound.durationSec += durationSec;
    if (hasReached(this.sound.durationSec, INCREMENT_SEC)) this.commitSound();
  }

  addVibration({ rms, durationSec }: VibrationReading): void {
    this.vibration.energy += rms ** 2 * durationSec;
    this.vibration.durationSec += durationSec;
    if (hasReached(this.vibration.durationSec, INCREMENT_SEC)) this.commitVibration();
  }

  getRecentExposure(): RecentExposure {
    return {
      levelDba: convertPowerToDb(this.recentPower.getMean() ?? 0),
      isOverloaded: this.secSinceOverload < EXPOSURE_WINDOW_SEC,
    };
  }

  /** Commits the incomplete second and clears the 60 s window, which must not span a break in measuring. */
  interruptSound(): void {
    this.commitSound();
    this.recentPower = new RollingMean(EXPOSURE_WINDOW_SEC);
    this.secSinceOverload = Infinity;
  }

  commitVibration(): void {
    const { energy, durationSec } = this.vibration;
    if (durationSec === 0) return;
    this.vibration = createEnergySum();
    this.addIncrement({
      ...getVibrationIncrement(energy / durationSec, durationSec),
      updatedAt: this.ledger.advanceDay(),
    });
  }

  private commitSound(): void {
    const { energy, durationSec } = this.sound;
    if (durationSec === 0) return;
    this.sound = createEnergySum();

    const now = this.ledger.advanceDay();
    const { dose } = this.store.getState();
    this.addIncrement({
      ...getSoundIncrement(convertPowerToDb(energy / durationSec), durationSec),
      uncountedSec: getUncountedSec(getDoseDay(dose, dose.today), getDoseDay(dose, dose.yesterday), now),
      lastSound: { at: now, levelDba: Math.max(0, this.getRecentExposure().levelDba) },
      updatedAt: now,
    });
  }

  private addIncrement(increment: Partial<DoseDay>): void {
    const countBefore = this.countReachedLimits();
    this.ledger.addToToday(increment);
    if (this.countReachedLimits() > countBefore) this.onLimitReached();
  }

  private countReachedLimits(): number {
    const { dose, settings } = this.store.getState();
    const today = getDoseDay(dose, dose.today);
    return Number(getNoiseDose(today, settings.standard) >= 1) + Number(getA8(today.vibA8Sum) >= EU_LIMIT_VALUE);
  }
}
