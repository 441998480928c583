import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';

import {
  type ConfirmationAnswer,
  ConfirmationContext,
  type ConfirmationRequest,
  type RequestConfirmation,
} from '@/contexts/ConfirmationContext';

import { Dialog } from './Dialog';

interface PendingConfirmation {
  request: ConfirmationRequest;
  resolve: (answer: ConfirmationAnswer) => void;
}

/** Shows the requested dialogs one at a time, in order. */
export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<PendingConfirmation[]>([]);
  const [current] = queue;

  const requestConfirmation = useCallback<RequestConfirmation>((request) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setQueue((previousQueue) => [...previousQueue, { request, resolve }]));
  }, []);

  function handleAnswer(answer: ConfirmationAnswer): void {
    setQueue((previousQueue) => previousQueue.filter((confirmation) => confirmation !== current));
    current?.resolve(answer);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <View aria-hidden={current !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {current && <Dialog request={current.request} onAnswer={handleAnswer} />}
    </ConfirmationContext>
  );
}
