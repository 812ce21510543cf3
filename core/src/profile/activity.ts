import { lightFormat } from 'date-fns/lightFormat';

const DAY_MS = 86_400_000;
const DAYS_PER_WEEK = 7;
const HEATMAP_DAY_COUNT = 365;
/** The lowest chapter count of heatmap levels 1 to 4. */
const LEVEL_THRESHOLDS = [1, 3, 6, 12];

/** Chapters read by calendar day (`yyyy-MM-dd`). A day without activity is absent. */
export type DailyActivity = ReadonlyMap<string, number>;

export interface HeatmapDay {
  day: string;
  /** 0 is Monday. */
  weekdayIndex: number;
  chapterCount: number;
  /** From 0, for no activity, to 4. */
  level: number;
}

/** The calendar day of `time` in the device's time zone. */
export function getLocalDay(time: number): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

// Calendar days are counted in UTC, where every day has 24 hours.
function parseDay(day: string): number {
  return Date.parse(day) / DAY_MS;
}

function formatDay(dayNumber: number): string {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 'yyyy-MM-dd'.length);
}

/** Runs of consecutive active days. The current one lasts until a whole day passes unread. */
export function computeStreaks(activity: DailyActivity, today: string) {
  const todayNumber = parseDay(today);
  const streaks = { current: 0, best: 0 };
  let runLength = 0;
  let previousDayNumber = -Infinity;
  for (const dayNumber of [...activity.keys()].sort().map(parseDay)) {
    runLength = dayNumber === previousDayNumber + 1 ? runLength + 1 : 1;
    previousDayNumber = dayNumber;
    streaks.best = Math.max(streaks.best, runLength);
    // After travel to the west, the last active day can be tomorrow.
    if (Math.abs(dayNumber - todayNumber) <= 1) streaks.current = runLength;
  }
  return streaks;
}

/** The 365 days that end on `today`, oldest first, in weeks that start on Monday. */
export function buildHeatmapWeeks(activity: DailyActivity, today: string): HeatmapDay[][] {
  const lastDayNumber = parseDay(today);
  const weeks: HeatmapDay[][] = [];
  for (let age = HEATMAP_DAY_COUNT - 1; age >= 0; age--) {
    const day = formatDay(lastDayNumber - age);
    const weekdayIndex = (new Date(day).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
    const chapterCount = activity.get(day) ?? 0;
    const level = LEVEL_THRESHOLDS.filter((threshold) => chapterCount >= threshold).length;
    if (weekdayIndex === 0 || weeks.length === 0) weeks.push([]);
    weeks.at(-1)?.push({ day, weekdayIndex, chapterCount, level });
  }
  return weeks;
}
