type PreferenceKey = 'activeBusinessId';

export interface PreferenceStore {
  getItem(key: PreferenceKey): Promise<string | null>;
  setItem(key: PreferenceKey, value: string): Promise<void>;
}
