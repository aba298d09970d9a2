import { useEffect } from "react";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { Measurement } from "@/store/measurementSchema";
import type { RecordsState } from "@/store/recordsSlice";
import { loadRecords } from "@/store/recordThunks";

/** Returns the records, and starts loading them if nothing has yet. */
export function useRecords(): RecordsState {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(loadRecords()), [dispatch]);
  return useAppSelector((state) => state.records);
}

/** `record` is undefined while `isLoading`, and for an unknown `id`. */
export function useRecord(id: string): { record: Measurement | undefined; isLoading: boolean } {
  const { items, status } = useRecords();
  const record = items.find((item) => item.id === id);
  return { record, isLoading: !record && (status === "idle" || status === "loading") };
}
