import { type CalendarDate, countDaysBetween, getLocalDate, type Timestamp } from './dates';

const REMINDER_ORDER_COUNT = 10;
const REMINDER_INTERVAL_DAYS = 30;

export interface BackupStatus {
  lastBackupAt: Timestamp | null;
  reminderDismissedAt: Timestamp | null;
  /** The orders of every business that were created after `lastBackupAt`. */
  newOrderCount: number;
}

export function isBackupReminderDue(status: BackupStatus, today: CalendarDate): boolean {
  const isRecent = (timestamp: Timestamp | null): boolean =>
    timestamp !== null && countDaysBetween(getLocalDate(timestamp), today) <= REMINDER_INTERVAL_DAYS;

  return (
    status.newOrderCount >= REMINDER_ORDER_COUNT &&
    !isRecent(status.lastBackupAt) &&
    !isRecent(status.reminderDismissedAt)
  );
}
