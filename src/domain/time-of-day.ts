const MINUTES_PER_DAY = 24 * 60;

/** `time` is "HH:mm". The result wraps around midnight. */
export function addMinutes(time: string, minuteCount: number): string {
  const minutes =
    (getHour(time) * 60 + Number(time.slice(3)) + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, "0")).join(":");
}

export function getHour(time: string): number {
  return Number(time.slice(0, 2));
}
