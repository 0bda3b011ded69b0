import { runInThisContext } from "node:vm";

/** Jest's sandbox has a copy of `process`. Only an assignment to the real `env.TZ` changes the time zone. */
const hostEnvironment: NodeJS.ProcessEnv = runInThisContext("process.env");
const initialTimeZone = hostEnvironment.TZ;

export function setTimeZone(timeZone: string): void {
  hostEnvironment.TZ = timeZone;
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
}

/** Stops `Date` at `timestamp`; timers stay real. */
export function setTime(timestamp: string | number): void {
  jest.useFakeTimers({
    now: new Date(timestamp),
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "setTimeout", "clearTimeout"],
  });
}

export function resetClock(): void {
  jest.useRealTimers();
  if (initialTimeZone === undefined) delete hostEnvironment.TZ;
  else hostEnvironment.TZ = initialTimeZone;
}
