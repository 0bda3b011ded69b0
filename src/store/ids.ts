import uuid from "react-native-uuid";

import type { SelectionIdentity } from "@/domain/selections";

export function createId(): string {
  return uuid.v4();
}

export function createSelectionIdentity(): SelectionIdentity {
  return { id: createId(), createdAt: new Date().toISOString() };
}
