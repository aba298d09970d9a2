/** What one sensor measured over a period. `graph` and `background` are in dB for sound, and in m/s² for vibration. */
export interface SensorResult<Statistics> {
  statistics: Statistics;
  graph: readonly number[];
  background: number | null;
}
