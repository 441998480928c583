import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BaseTextInput } from '@/components/ui/BaseTextInput';
import { FieldFrame } from '@/components/ui/FieldFrame';

const INPUT_STYLE = { flex: 1, height: 168, padding: 12, paddingTop: 12, textAlignVertical: 'top' } as const;

interface PasteFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

/** Unlike a `TextField`, it is tall while empty, which leaves room for the long press that pastes. */
export function PasteField({ text, onChangeText }: PasteFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const label = t('spreadsheets.source.pasteLabel');

  return (
    <FieldFrame label={label} isFocused={isFocused}>
      <BaseTextInput
        aria-label={label}
        placeholder={t('spreadsheets.source.pastePlaceholder')}
        value={text}
        onChangeText={onChangeText}
        onFocusChange={setIsFocused}
        autoCorrect={false}
        multiline
        style={INPUT_STYLE}
      />
    </FieldFrame>
  );
}
