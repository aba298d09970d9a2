import type { Services } from "@/services/types";
import type { AppStore } from "@/store/createStore";
import type { Mode, Settings } from "@/store/settingsSchema";
import { DoseLedger } from "./DoseLedger";
import { DoseRecorder } from "./DoseRecorder";
import { LiveMeter, type MeterConfiguration } from "./LiveMeter";
import { SoundInput, type SoundInputStatus } from "./SoundInput";
import { VibrationInput } from "./VibrationInput";

const WAKE_LOCK_TAG = "measuring";
const ACTIVE_STATUSES: readonly SoundInputStatus[] = ["starting", "running", "unavailable"];
/** A change of any of these starts new statistics. */
const MEASURING_SETTINGS = ["lastMode", "freqWeighting", "timeWeighting", "calibrationOffset", "vibBias"] as const;

/** Connects the sensors, the Meter and the dose to the settings and the app's lifecycle. It is never persisted. */
export class LiveSession {
  readonly soundInput: SoundInput;
  readonly vibrationInput: VibrationInput;
  readonly doseLedger: DoseLedger;
  readonly meter: LiveMeter;
  private isWakeLockHeld = false;

  constructor(
    private readonly services: Services,
    private readonly store: AppStore,
    readonly hasAccelerometer: boolean,
  ) {
    const soundInput = new SoundInput(services);
    const vibrationInput = new VibrationInput(services.accelerometer);
    const doseLedger = new DoseLedger(store, services);
    const doseRecorder = new DoseRecorder(store, doseLedger, () => this.playHaptic("playWarning"));
    this.soundInput = soundInput;
    this.vibrationInput = vibrationInput;
    this.doseLedger = doseLedger;
    this.meter = new LiveMeter({ services, soundInput, vibrationInput, doseRecorder }, this.getConfiguration());
    soundInput.status.subscribe(() => this.updateWakeLock());
    vibrationInput.status.subscribe(() => this.updateWakeLock());
  }

  /** Starts measuring, and returns the function that stops it. */
  start(): () => void {
    const { lifecycle } = this.services;
    let appliedSettings = this.store.getState().settings;
    const unsubscribeStore = this.store.subscribe(() => {
      const { settings } = this.store.getState();
      const previous = appliedSettings;
      appliedSettings = settings;
      if (MEASURING_SETTINGS.some((key) => settings[key] !== previous[key])) this.applySettings(settings);
    });
    const unsubscribeLifecycle = lifecycle.subscribe((state) => this.setForeground(state !== "background"));
    this.doseLedger.advanceDay();
    this.applySettings(appliedSettings);
    this.setForeground(lifecycle.getState() !== "background");

    return () => {
      unsubscribeStore();
      unsubscribeLifecycle();
      this.setForeground(false);
    };
  }

  /** Returns the mode to measure in when the user has chosen `lastMode`. */
  getMode(lastMode: Mode): Mode {
    return this.hasAccelerometer ? lastMode : "sound";
  }

  /** Plays a pulse whose shaking is kept out of the vibration readings. */
  playHaptic(pulse: "playTap" | "playWarning"): void {
    this.vibrationInput.discardJolt();
    this.services.haptics[pulse]().catch(this.services.reportError);
  }

  private getConfiguration(): MeterConfiguration {
    const { lastMode, freqWeighting, timeWeighting, calibrationOffset } = this.store.getState().settings;
    return { mode: this.getMode(lastMode), freqWeighting, timeWeighting, calibrationOffset };
  }

  private applySettings({ calibrationOffset, vibBias }: Settings): void {
    this.soundInput.setCalibrationOffset(calibrationOffset);
    this.vibrationInput.setSelfNoise(vibBias);
    this.meter.configure(this.getConfiguration());
  }

  private setForeground(isForeground: boolean): void {
    this.soundInput.setForeground(isForeground);
    this.vibrationInput.setForeground(isForeground);
    if (isForeground) {
      this.doseLedger.start();
      // The user may be returning from the system settings.
      void this.soundInput.refreshPermission();
    } else {
      this.doseLedger.stop();
    }
  }

  private updateWakeLock(): void {
    const { wakeLock, reportError } = this.services;
    const isMeasuring = [this.soundInput, this.vibrationInput].some(({ status }) =>
      ACTIVE_STATUSES.includes(status.getState()),
    );
    if (isMeasuring === this.isWakeLockHeld) return;
    this.isWakeLockHeld = isMeasuring;
    (isMeasuring ? wakeLock.acquire(WAKE_LOCK_TAG) : wakeLock.release(WAKE_LOCK_TAG)).catch(reportError);
  }
}
