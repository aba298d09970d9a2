import { useRef, useState } from "react";
import { useServices } from "./ServicesContext";

/**
 * Wraps an action that the user starts and that can fail. A call while one is pending is ignored, so that a double
 * tap acts once. A rejection is logged, sets `hasFailed` and calls `onFailure`.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
  onFailure?: () => void,
) {
  const { reportError } = useServices();
  const isPendingNow = useRef(false);
  const [status, setStatus] = useState<"idle" | "pending" | "failed">("idle");

  async function runAction(args: Args): Promise<void> {
    if (isPendingNow.current) return;
    isPendingNow.current = true;
    setStatus("pending");
    try {
      await action(...args);
      setStatus("idle");
    } catch (error) {
      reportError(error);
      setStatus("failed");
      onFailure?.();
    } finally {
      isPendingNow.current = false;
    }
  }

  return {
    start: (...args: Args) => void runAction(args),
    isPending: status === "pending",
    hasFailed: status === "failed",
  };
}
