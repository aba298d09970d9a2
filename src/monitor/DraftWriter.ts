import type { Incident } from "@/incidents/OpenIncident";
import type { Services } from "@/services/types";
import { createMeasurement } from "@/store/createMeasurement";
import type { AppStore } from "@/store/createStore";
import { writeDraft } from "@/store/draftThunks";
import { createTimestamp } from "@/time/timestamp";

/** Writes a run's incidents as drafts. Each write of an incident in progress replaces its previous one. */
export class DraftWriter {
  finishedCount = 0;
  private openDraftId: string | null = null;

  constructor(
    private readonly services: Pick<Services, "clock" | "createId" | "microphone">,
    private readonly store: AppStore,
  ) {}

  writeOpenIncident({ startMs, endMs, freqWeighting, sound, vibration }: Incident): void {
    const { services, store } = this;
    this.openDraftId ??= services.createId();
    const draft = createMeasurement({
      id: this.openDraftId,
      source: "monitor",
      startedAt: createTimestamp(services.clock, startMs),
      createdAt: createTimestamp(services.clock, endMs),
      freqWeighting,
      timeWeighting: "fast",
      calibrationOffset: store.getState().settings.calibrationOffset,
      baselineDb: services.microphone.baselineDb,
      sound,
      vibration,
    });
    void store.dispatch(writeDraft(draft));
  }

  writeFinishedIncident(incident: Incident): void {
    this.writeOpenIncident(incident);
    this.openDraftId = null;
    this.finishedCount += 1;
  }
}
