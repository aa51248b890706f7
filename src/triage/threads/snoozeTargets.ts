import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { nextMonday } from 'date-fns/nextMonday';
import { set } from 'date-fns/set';

const MORNING = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };

export const SNOOZE_OPTIONS = ['oneHour', 'threeHours', 'tomorrow', 'nextMonday'] as const;
export type SnoozeOption = (typeof SNOOZE_OPTIONS)[number];

/** The hour options are elapsed time. The day options are 9:00 on the local clock. */
export function getSnoozeTarget(option: SnoozeOption, now: number): number {
  switch (option) {
    case 'oneHour':
      return addHours(now, 1).getTime();
    case 'threeHours':
      return addHours(now, 3).getTime();
    case 'tomorrow':
      return set(addDays(now, 1), MORNING).getTime();
    case 'nextMonday':
      return set(nextMonday(now), MORNING).getTime();
  }
}
