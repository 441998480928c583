import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { closeScreen } from '@/components/ui/closeScreen';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextButton } from '@/components/ui/TextButton';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useDeviceComponents } from '@/contexts/DeviceComponentsContext';
import type { SignaturePadHandle } from '@/device/DeviceComponents';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { storeSignature } from '@/services/files/signatureFiles';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch } from '@/store/storeHooks';

export function SignatureCapture(): ReactElement {
  const { t } = useTranslation();
  const { SignaturePad } = useDeviceComponents();
  const dependencies = useDependencies();
  const dispatch = useAppDispatch();
  const padRef = useRef<SignaturePadHandle>(null);
  const [wasSubmittedEmpty, setWasSubmittedEmpty] = useState(false);

  const save = useAsyncAction(t('errors.saveFailed'), async (dataUri: string) => {
    dispatch(draftActions.updateDraft({ signatureUri: await storeSignature(dependencies, dataUri) }));
    closeScreen();
  });

  return (
    <StackScreen title={t('orderFiles.signature.title')} isModal>
      <View className="flex-1 px-5 pb-1 pt-4">
        <Notice
          icon="pen-tool"
          isError={wasSubmittedEmpty}
          message={wasSubmittedEmpty ? t('orderFiles.signature.empty') : t('orderFiles.signature.hint')}
        />
        <View className="mb-1 mt-3 flex-1 overflow-hidden rounded-card border border-inputBorder bg-paper">
          <SignaturePad ref={padRef} onSigned={save.run} onEmpty={() => setWasSubmittedEmpty(true)} />
          <View className="pointer-events-none absolute inset-x-6 top-[60%] h-px bg-paperLine" />
        </View>
        <View className="flex-row justify-evenly">
          <TextButton
            label={t('orderFiles.signature.undo')}
            icon="corner-up-left"
            onPress={() => padRef.current?.undoStroke()}
          />
          <TextButton
            label={t('orderFiles.signature.clear')}
            icon="trash-2"
            onPress={() => padRef.current?.clearStrokes()}
          />
        </View>
      </View>
      <ActionBar>
        <Button
          label={t('orderFiles.signature.submit')}
          isLoading={save.isRunning}
          onPress={() => padRef.current?.submitSignature()}
          className="grow"
        />
      </ActionBar>
    </StackScreen>
  );
}
