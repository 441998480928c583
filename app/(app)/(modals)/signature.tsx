import type { ReactElement } from 'react';

import { DraftGate } from '@/components/order-editor/DraftGate';
import { SignatureCapture } from '@/components/order-editor/SignatureCapture';

export default function SignatureScreen(): ReactElement {
  return (
    <DraftGate>
      <SignatureCapture />
    </DraftGate>
  );
}
