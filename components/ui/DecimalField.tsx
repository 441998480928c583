import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DecimalSeparator } from '@/domain/numberFormat';

import { DecimalCandidates } from './DecimalCandidates';
import { TextField, type TextFieldProps } from './TextField';

export interface DecimalFieldProps extends TextFieldProps {
  decimalSep: DecimalSeparator;
}

export function DecimalField({ decimalSep, ...fieldProps }: DecimalFieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <TextField inputMode="decimal" autoComplete="off" selectTextOnFocus {...fieldProps} />
      <DecimalCandidates text={fieldProps.value} decimalSep={decimalSep} onSelect={fieldProps.onChangeText} />
    </View>
  );
}
