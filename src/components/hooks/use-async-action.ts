import { useRef, useState } from "react";

export interface AsyncAction {
  /** Ignored while the previous call is still running. */
  run: () => void;
  isRunning: boolean;
  hasFailed: boolean;
}

export function useAsyncAction(action: () => Promise<unknown>): AsyncAction {
  const [status, setStatus] = useState<"idle" | "running" | "failed">("idle");
  const isRunningRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus("running");
    try {
      await action();
      setStatus("idle");
    } catch {
      setStatus("failed");
    } finally {
      isRunningRef.current = false;
    }
  }

  return { run: () => void runAction(), isRunning: status === "running", hasFailed: status === "failed" };
}
