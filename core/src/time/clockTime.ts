export interface ClockTime {
  hour: number;
  minute: number;
}

/** Returns `HH:mm`. */
export function formatTime({ hour, minute }: ClockTime): string {
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

/** `time` is `HH:mm`. */
export function parseTime(time: string): ClockTime {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}
