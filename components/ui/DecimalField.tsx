import type { ReactElement } from 'react';
import { View } from 'react-native';

import { parseDecimalInput } from '@/domain/decimalInput';
import type { DecimalSeparator } from '@/domain/numberFormat';
import { ERROR_CODES } from '@/domain/validation';

import { DecimalCandidates } from './DecimalCandidates';
import { TextField, type TextFieldProps } from './TextField';

export interface DecimalFieldProps extends TextFieldProps {
  decimalSep: DecimalSeparator;
}

export function DecimalField({ decimalSep, ...fieldProps }: DecimalFieldProps): ReactElement {
  // A form reports its errors after a submit, but the candidates appear at once and need their question.
  const isAmbiguous = parseDecimalInput(fieldProps.value, decimalSep).status === 'ambiguous';
  const errorCode = isAmbiguous ? ERROR_CODES.numberAmbiguous : fieldProps.errorCode;

  return (
    <View className="gap-1.5">
      <TextField inputMode="decimal" autoComplete="off" selectTextOnFocus {...fieldProps} errorCode={errorCode} />
      <DecimalCandidates text={fieldProps.value} decimalSep={decimalSep} onSelect={fieldProps.onChangeText} />
    </View>
  );
}
