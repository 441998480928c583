import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { FONT_FAMILIES } from '@/constants/designTokens';
import { useDependencies } from '@/contexts/DependenciesContext';
import { Decimal, type DecimalString } from '@/domain/decimal';
import { formatDecimalInput, parseDecimalInput } from '@/domain/decimalInput';
import type { DecimalSeparator } from '@/domain/numberFormat';

import { BaseTextInput } from './BaseTextInput';
import { IconButton } from './IconButton';

const CHARACTER_WIDTH = 10.5;
const MIN_CHARACTER_COUNT = 3;
const MAX_CHARACTER_COUNT = 9;
const INPUT_STYLE = { minHeight: 44, padding: 0, textAlign: 'center', fontFamily: FONT_FAMILIES.bold } as const;

export interface QuantityStepperProps {
  /** What is counted, for the accessibility labels. */
  name: string;
  /** The quantity as typed, or null while the stepper is collapsed to its add button. */
  text: string | null;
  /** The quantity that the add button sets. */
  initialQuantity: DecimalString;
  decimalSep: DecimalSeparator;
  onChange: (text: string | null) => void;
}

export function QuantityStepper({
  name,
  text,
  initialQuantity,
  decimalSep,
  onChange,
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { fontScale } = useWindowDimensions();

  function setQuantity(quantity: DecimalString): void {
    haptics.playSelection();
    onChange(new Decimal(quantity).gt(0) ? formatDecimalInput(quantity, decimalSep) : null);
  }

  function addToQuantity(increment: number): void {
    const result = parseDecimalInput(text ?? '', decimalSep);
    setQuantity(Decimal.add(result.status === 'valid' ? result.value : 0, increment).toFixed());
  }

  if (text === null) {
    return (
      <IconButton
        icon="plus"
        color="foreground"
        label={t('common.stepper.add', { name })}
        onPress={() => setQuantity(initialQuantity)}
        className="border border-inputBorder"
      />
    );
  }

  const characterCount = Math.min(Math.max(text.length, MIN_CHARACTER_COUNT), MAX_CHARACTER_COUNT);
  return (
    <View className="flex-row items-center rounded-full bg-accentSubtle">
      <IconButton
        icon="minus"
        size={18}
        color="foreground"
        label={t('common.stepper.decrease', { name })}
        onPress={() => addToQuantity(-1)}
      />
      <BaseTextInput
        aria-label={t('common.stepper.quantity', { name })}
        value={text}
        onChangeText={onChange}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        style={[INPUT_STYLE, { width: characterCount * CHARACTER_WIDTH * fontScale }]}
      />
      <IconButton
        icon="plus"
        size={18}
        color="foreground"
        label={t('common.stepper.increase', { name })}
        onPress={() => addToQuantity(1)}
      />
    </View>
  );
}
