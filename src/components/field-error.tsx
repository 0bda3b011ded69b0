import type { ReactElement } from "react";

import { AppText } from "./app-text";
import { useAnnouncement } from "./hooks/accessibility";

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="small" tone="danger">
      {message}
    </AppText>
  );
}
