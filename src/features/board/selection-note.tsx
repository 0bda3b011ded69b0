import type { ReactElement } from "react";

import { AppText } from "@/components/app-text";
import { isBlank } from "@/domain/text";

export function SelectionNote({ note }: { note: string | undefined }): ReactElement | null {
  if (isBlank(note)) return null;
  return (
    <AppText variant="small" tone="secondary" className="px-1.5 pb-1">
      {note}
    </AppText>
  );
}
