import type { ReactElement } from "react";

import { AppText } from "./app-text";

export function SectionLabel({ label }: { label: string }): ReactElement {
  return (
    <AppText role="heading" aria-label={label} variant="overline" tone="muted" className="pt-2">
      {label}
    </AppText>
  );
}
