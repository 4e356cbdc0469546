const DAY_MS = 24 * 60 * 60 * 1000;

export function subtractDays(instant: Date, dayCount: number): Date {
  return new Date(instant.getTime() - dayCount * DAY_MS);
}

/** Returns the calendar date of `instant` in UTC, as YYYY-MM-DD. */
export function formatUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}
