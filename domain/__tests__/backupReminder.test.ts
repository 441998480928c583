import { isBackupReminderDue } from '../backupReminder';

const TODAY = '2027-03-31';
const THIRTY_DAYS_AGO = new Date('2027-03-01T12:00').toISOString();
const THIRTY_ONE_DAYS_AGO = new Date('2027-02-28T12:00').toISOString();

it.each([
  ['9 orders and no backup', false, { newOrderCount: 9 }],
  ['10 orders and no backup', true, {}],
  ['a backup that is 30 days old', false, { lastBackupAt: THIRTY_DAYS_AGO }],
  ['a backup that is 31 days old', true, { lastBackupAt: THIRTY_ONE_DAYS_AGO }],
  ['9 orders since an old backup', false, { lastBackupAt: THIRTY_ONE_DAYS_AGO, newOrderCount: 9 }],
  ['a dismissal 30 days ago', false, { reminderDismissedAt: THIRTY_DAYS_AGO }],
  ['a dismissal 31 days ago', true, { reminderDismissedAt: THIRTY_ONE_DAYS_AGO }],
])('with %s, isBackupReminderDue is %s', (_description, expected, overrides) => {
  const status = { lastBackupAt: null, reminderDismissedAt: null, newOrderCount: 10, ...overrides };

  expect(isBackupReminderDue(status, TODAY)).toBe(expected);
});
