import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { StepperRow } from '@/components/ui/StepperRow';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { calculateFraction, type DecimalString, sumDecimals } from '@/domain/decimal';
import { calculateLineProgress, type LineProgress } from '@/domain/receipt';

import { useProgressFormatter } from './useProgressFormatter';

interface ReceiptLineFieldProps {
  earlierProgress: LineProgress;
  text: string | null;
  /** The value of `text`, when it is a valid quantity. */
  quantity: DecimalString | undefined;
  errorCode: string | undefined;
  onChange: (text: string | null) => void;
}

export function ReceiptLineField({
  earlierProgress,
  quantity = '0',
  ...stepperProps
}: ReceiptLineFieldProps): ReactElement {
  const { business } = useActiveBusiness();
  const formatProgress = useProgressFormatter();
  const { lineItem } = earlierProgress;
  const progress = calculateLineProgress(lineItem, sumDecimals([earlierProgress.receivedQuantity, quantity]));

  return (
    <StepperRow
      {...stepperProps}
      name={lineItem.description}
      caption={formatProgress(progress)}
      initialQuantity={earlierProgress.isFullyReceived ? '1' : earlierProgress.outstandingQuantity}
      decimalSep={business.decimalSep}
    >
      <ProgressBar fraction={calculateFraction(progress.receivedQuantity, lineItem.quantity)} />
    </StepperRow>
  );
}
