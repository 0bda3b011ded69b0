import type { Services } from "@/services/services";
import { DOCUMENT_KEYS } from "@/storage/keys";

/** Each fault returns the services that it replaces. */
const FAULTS = {
  "failing-writes": ({ storage }) => ({
    storage: { ...storage, set: rejectCall, setMany: rejectCall, remove: rejectCall, removeMany: rejectCall },
  }),
  "failing-draft-read": ({ storage }) => ({
    storage: { ...storage, get: (key) => (key === DOCUMENT_KEYS.draft ? rejectCall() : storage.get(key)) },
  }),
  "failing-share": ({ fileSharer }) => ({
    fileSharer: { ...fileSharer, shareJson: rejectCall, sharePng: rejectCall },
  }),
  "failing-schedule": ({ notifier }) => ({ notifier: { ...notifier, schedule: rejectCall } }),
  // The first batch read holds the recent sessions, without which the app does not open.
  "pending-history": ({ storage }) => ({
    storage: { ...storage, getMany: suspendAfterFirstCall(storage.getMany) },
  }),
  "pending-save": ({ storage }) => ({ storage: { ...storage, setMany: suspendCall } }),
  // The first batch write completes, so that the progress meter is partly filled.
  "pending-restore": ({ storage }) => ({
    storage: { ...storage, setMany: suspendAfterFirstCall(storage.setMany) },
  }),
  // The root layout calls `purgeCache` in an effect, so a synchronous exception reaches its error boundary.
  "launch-exception": ({ fileSharer }) => ({
    fileSharer: { ...fileSharer, purgeCache: throwOnFirstCall(fileSharer.purgeCache) },
  }),
} satisfies Record<string, (services: Services) => Partial<Services>>;

export type FaultName = keyof typeof FAULTS;

/** Returns `services` with the fault `faultName`, which makes an error or loading state reachable. */
export function injectFault(services: Services, faultName: string): Services {
  if (!(faultName in FAULTS)) {
    throw new Error(`faultName "${faultName}" is not one of: ${Object.keys(FAULTS).join(", ")}.`);
  }
  return { ...services, ...FAULTS[faultName as FaultName](services) };
}

function rejectCall(): Promise<never> {
  return Promise.reject(new Error("Injected fault: the call was rejected."));
}

function suspendCall(): Promise<never> {
  return new Promise(() => undefined);
}

function suspendAfterFirstCall<Input, Output>(
  method: (input: Input) => Promise<Output>,
): (input: Input) => Promise<Output> {
  let callCount = 0;
  return (input) => (++callCount === 1 ? method(input) : suspendCall());
}

function throwOnFirstCall(method: () => Promise<void>): () => Promise<void> {
  let callCount = 0;
  return () => {
    if (++callCount === 1) throw new Error("Injected fault: the call threw synchronously.");
    return method();
  };
}
