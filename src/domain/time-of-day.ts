const MINUTES_PER_DAY = 24 * 60;

/** `time` is "HH:mm". The result wraps around midnight. */
export function addMinutes(time: string, minuteCount: number): string {
  const { hour, minute } = parseTime(time);
  const minutes = (hour * 60 + minute + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, "0")).join(":");
}

/** `time` is "HH:mm". */
export function parseTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}
