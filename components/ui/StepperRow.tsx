import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { DecimalCandidates } from './DecimalCandidates';
import { FieldError } from './FieldError';
import { QuantityStepper, type QuantityStepperProps } from './QuantityStepper';

interface StepperRowProps extends QuantityStepperProps {
  caption: string;
  errorCode: string | undefined;
  children?: ReactNode;
}

export function StepperRow({ caption, errorCode, children, ...stepperProps }: StepperRowProps): ReactElement {
  const { name, text, decimalSep, onChange } = stepperProps;

  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className="shrink grow basis-28">
          <AppText variant="label" numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="caption" color="foregroundMuted">
            {caption}
          </AppText>
        </View>
        <QuantityStepper {...stepperProps} />
      </View>
      <FieldError errorCode={errorCode} />
      <DecimalCandidates text={text ?? ''} decimalSep={decimalSep} onSelect={onChange} />
      {children}
    </View>
  );
}
