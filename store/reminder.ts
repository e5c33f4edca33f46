import { parseTime } from '@/lib/calendar/time-of-day';
import { askToNotify, scheduleReminder } from '@/platform/reminder';

import { changeSettings, useSettings } from './settings';

export function armReminder() {
  const { reminderOn, reminderTime } = useSettings.getState();
  scheduleReminder(reminderOn ? parseTime(reminderTime) : null);
}

/** Resolves to false when notifications were refused, which leaves the reminder off. */
export async function switchReminder(isWanted: boolean): Promise<boolean> {
  const reminderOn = isWanted && (await askToNotify());
  changeSettings({ reminderOn });
  armReminder();
  return reminderOn === isWanted;
}

export function setReminderTime(reminderTime: string) {
  changeSettings({ reminderTime });
  armReminder();
}
