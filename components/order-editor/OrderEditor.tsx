import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { type AppBarAction, StackScreen } from '@/components/ui/StackScreen';
import type { ValidatedField } from '@/domain/orderDraft';
import { useAppSelector, useDraftField } from '@/store/storeHooks';

import { EditorActionBar } from './EditorActionBar';
import { type FieldFocusRequest, FieldFocusContext } from './FieldFocusContext';
import { OrderForm } from './OrderForm';
import { OrderPreview } from './OrderPreview';

type EditorMode = 'edit' | 'preview' | 'fullScreenPreview';

export function OrderEditor(): ReactElement {
  const { t } = useTranslation();
  const isNew = useDraftField('isNew');
  const hasPersistenceFailed = useAppSelector((state) => state.orderDraft.hasPersistenceFailed);
  const [mode, setMode] = useState<EditorMode>('edit');
  const [focusRequest, setFocusRequest] = useState<FieldFocusRequest | null>(null);
  const isFullScreen = mode === 'fullScreenPreview';

  function changeMode(nextMode: EditorMode): void {
    setFocusRequest(null);
    setMode(nextMode);
  }

  function showInvalidField(field: ValidatedField): void {
    setMode('edit');
    setFocusRequest({ field });
  }

  const fullScreenAction: AppBarAction = isFullScreen
    ? { icon: 'minimize-2', label: t('editor.exitFullScreen'), onPress: () => changeMode('preview') }
    : { icon: 'maximize-2', label: t('editor.enterFullScreen'), onPress: () => changeMode('fullScreenPreview') };

  return (
    <StackScreen
      title={isNew ? t('editor.newTitle') : t('editor.editTitle')}
      isModal
      action={mode === 'edit' ? undefined : fullScreenAction}
    >
      {!isFullScreen && (
        <View className="gap-3 px-5 pb-2 pt-4">
          <SegmentedControl
            options={[
              { value: 'edit', label: t('editor.editMode') },
              { value: 'preview', label: t('editor.previewMode') },
            ]}
            selectedValue={mode}
            onSelect={changeMode}
          />
          {hasPersistenceFailed && <Notice isError message={t('editor.recovery.unavailable')} />}
        </View>
      )}
      {mode === 'edit' ? (
        <FieldFocusContext value={focusRequest}>
          <OrderForm />
        </FieldFocusContext>
      ) : (
        <OrderPreview isFullScreen={isFullScreen} />
      )}
      <EditorActionBar isHidden={isFullScreen} onInvalidField={showInvalidField} />
    </StackScreen>
  );
}
