import { useState } from "react";

import {
  applyRestorePlan,
  type FileCheck,
  pickAndCheckFile,
  type RestorePlan,
} from "@/store/restore-actions";
import { useStores } from "@/store/stores-provider";

export type RestoreState =
  | { stage: "idle" | "checking" | "done" | "writeFailed" }
  | FileCheck
  | { stage: "restoring"; writtenCount: number; totalCount: number };

interface Restore {
  state: RestoreState;
  chooseFile: () => Promise<void>;
  applyPlan: (plan: RestorePlan) => Promise<void>;
}

export function useRestore(): Restore {
  const stores = useStores();
  const [state, setState] = useState<RestoreState>({ stage: "idle" });

  async function chooseFile(): Promise<void> {
    const fileCheck = await pickAndCheckFile(stores, () => setState({ stage: "checking" }));
    if (fileCheck !== null) setState(fileCheck);
  }

  async function applyPlan(plan: RestorePlan): Promise<void> {
    function showProgress(writtenCount: number): void {
      setState({ stage: "restoring", writtenCount, totalCount: plan.sessions.length });
    }
    showProgress(0);
    try {
      await applyRestorePlan(stores, plan, showProgress);
      setState({ stage: "done" });
    } catch {
      setState({ stage: "writeFailed" });
    }
  }

  return { state, chooseFile, applyPlan };
}
