import type { ReactElement } from "react";

import { useAnnouncement } from "./accessibility";
import { AppText } from "./app-text";

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="small" tone="danger">
      {message}
    </AppText>
  );
}
