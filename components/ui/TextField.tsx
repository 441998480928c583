import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { AppText } from './AppText';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { FieldFrame } from './FieldFrame';

export interface TextFieldProps extends Omit<BaseTextInputProps, 'style' | 'onFocusChange'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  errorCode?: string;
  prefix?: string;
  trailing?: ReactNode;
}

/** The return key of a single-line field moves to the next field, unless `returnKeyType` is given. */
const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const;

export function TextField({ label, errorCode, prefix, trailing, ...inputProps }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const movesToNextField = !inputProps.multiline && !inputProps.returnKeyType;

  return (
    <FieldFrame label={label} errorCode={errorCode} isFocused={isFocused}>
      {prefix ? (
        <AppText variant="label" weight="medium" color="foregroundMuted" className="-mr-2 pl-3">
          {prefix}
        </AppText>
      ) : null}
      <BaseTextInput
        aria-label={label}
        {...inputProps}
        {...(movesToNextField && NEXT_FIELD_PROPS)}
        onFocusChange={setIsFocused}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 46, paddingHorizontal: 12, paddingVertical: 0 },
  multilineInput: { maxHeight: 160, paddingTop: 12, paddingBottom: 11, textAlignVertical: 'top' },
});
