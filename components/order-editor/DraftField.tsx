import { type ReactElement, use, useEffect, useState } from 'react';
import type { TextInput } from 'react-native';

import { DecimalField } from '@/components/ui/DecimalField';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch, useDraftField } from '@/store/storeHooks';

import { useDraftError } from './draftHooks';
import { FieldFocusContext } from './FieldFocusContext';

interface DraftFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'ref'> {
  name: 'number' | 'discountText' | 'shippingText' | 'notes' | 'terms';
  isDecimal?: boolean;
}

/** Binds a field to the open draft. */
export function DraftField({ name, isDecimal = false, ...ownProps }: DraftFieldProps): ReactElement {
  const { business } = useActiveBusiness();
  const dispatch = useAppDispatch();
  const focusRequest = use(FieldFocusContext);
  const [input, setInput] = useState<Pick<TextInput, 'focus'> | null>();

  useEffect(() => {
    if (focusRequest?.field === name) {
      input?.focus();
    }
  }, [focusRequest, name, input]);

  const fieldProps = {
    ...ownProps,
    ref: setInput,
    value: useDraftField(name),
    errorCode: useDraftError(name),
    onChangeText: (text: string) => dispatch(draftActions.updateDraft({ [name]: text })),
  };

  return isDecimal ? <DecimalField {...fieldProps} decimalSep={business.decimalSep} /> : <TextField {...fieldProps} />;
}
