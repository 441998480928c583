type PreferenceKey = 'activeBusinessId' | 'lastBackupAt' | 'backupReminderDismissedAt';

export interface PreferenceStore {
  getItem(key: PreferenceKey): Promise<string | null>;
  setItem(key: PreferenceKey, value: string): Promise<void>;
}
