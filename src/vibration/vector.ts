import { clampValue } from "@/series/numbers";
import type { Vector3 } from "./types";

export const ZERO_VECTOR: Vector3 = { x: 0, y: 0, z: 0 };

export function addVectors(first: Vector3, second: Vector3): Vector3 {
  return { x: first.x + second.x, y: first.y + second.y, z: first.z + second.z };
}

export function mapAxes(vector: Vector3, transform: (value: number) => number): Vector3 {
  return { x: transform(vector.x), y: transform(vector.y), z: transform(vector.z) };
}

export function getAngleDegrees(first: Vector3, second: Vector3): number {
  const dotProduct = first.x * second.x + first.y * second.y + first.z * second.z;
  const cosine = dotProduct / (Math.hypot(first.x, first.y, first.z) * Math.hypot(second.x, second.y, second.z));
  return (Math.acos(clampValue(cosine, -1, 1)) * 180) / Math.PI;
}
