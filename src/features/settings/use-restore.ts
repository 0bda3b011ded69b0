import { useState } from "react";

import { ExportFileError } from "@/storage/export-file-error";
import { parseExportFile } from "@/storage/parse-export";
import { applyRestorePlan, planRestore, type RestorePlan } from "@/store/export-actions";
import { useStores } from "@/store/stores-provider";

export type RestoreState =
  | { stage: "idle" | "checking" | "done" | "writeFailed" }
  | { stage: "rejected"; error: ExportFileError }
  | { stage: "preview"; plan: RestorePlan }
  | { stage: "restoring"; writtenCount: number; totalCount: number };

interface Restore {
  state: RestoreState;
  chooseFile: () => Promise<void>;
  restorePlan: (plan: RestorePlan) => Promise<void>;
}

export function useRestore(): Restore {
  const stores = useStores();
  const [state, setState] = useState<RestoreState>({ stage: "idle" });

  async function chooseFile(): Promise<void> {
    try {
      const file = await stores.services.filePicker.pickFile();
      if (file === null) return;
      setState({ stage: "checking" });
      setState({ stage: "preview", plan: await planRestore(stores, await parseExportFile(file)) });
    } catch (error) {
      setState({
        stage: "rejected",
        error: error instanceof ExportFileError ? error : new ExportFileError("unreadable"),
      });
    }
  }

  async function restorePlan(plan: RestorePlan): Promise<void> {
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

  return { state, chooseFile, restorePlan };
}
