import type { TextInputProps } from 'react-native';

/** The keyboard and the autofill hint for each kind of text. */
export const INPUT_PRESETS = {
  organization: { autoCapitalize: 'words', autoComplete: 'organization' },
  personName: { autoCapitalize: 'words', autoComplete: 'name' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  address: { multiline: true, autoCapitalize: 'words', autoComplete: 'street-address' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
} as const satisfies Record<string, TextInputProps>;
