import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import type { DecimalSeparator } from '@/domain/numberFormat';

import { DecimalField } from './DecimalField';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'ref'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  /** Makes the field a `DecimalField`. */
  decimalSep?: DecimalSeparator;
}

/** Binds a field to react-hook-form, which focuses the first invalid field after a failed submit. */
export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  decimalSep,
  ...ownProps
}: FormFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const fieldProps = { ...ownProps, ref, value, onChangeText: onChange, errorCode: fieldState.error?.message };

  return decimalSep ? <DecimalField {...fieldProps} decimalSep={decimalSep} /> : <TextField {...fieldProps} />;
}
