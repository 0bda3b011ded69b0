import { useDraft } from "@/store/stores-provider";

export function useIsCollective(): boolean {
  return useDraft(({ mode }) => mode === "collective") ?? false;
}
