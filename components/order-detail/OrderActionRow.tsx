import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useOrderActions } from '@/components/orders/useOrderActions';
import { MissingEmailHint } from '@/components/send/MissingEmailHint';
import type { OrderSending } from '@/components/send/useOrderSending';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import type { IconName } from '@/constants/iconName';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import type { AsyncAction } from '@/hooks/useAsyncAction';
import { useOpenOrderEditor } from '@/hooks/useOpenOrderEditor';

import type { OrderRecordProps } from './OrderRecordLoader';

export function OrderActionRow({ record, sending }: OrderRecordProps & { sending: OrderSending }): ReactElement {
  const { t } = useTranslation();
  const { settings } = useActiveBusiness();
  const { duplicate } = useOrderActions();
  const openEditor = useOpenOrderEditor();
  const orderId = record.order.id;
  const hasEmail = record.vendorEmail !== '';

  return (
    <>
      <View className="-mx-3 flex-row flex-wrap justify-evenly gap-y-2">
        <ActionTile
          icon="edit-2"
          label={t('common.edit')}
          action={{ ...openEditor, run: () => openEditor.run({ orderId }) }}
        />
        <ActionTile
          icon="copy"
          label={t('orders.actions.duplicate')}
          action={{ ...duplicate, run: () => duplicate.run(orderId) }}
        />
        <ActionTile icon="download" label={t('send.exportPdf')} action={sending.exportPdf} />
        {settings.shareAsImage && <ActionTile icon="image" label={t('send.shareImage')} action={sending.shareImage} />}
        <ActionTile icon="mail" label={t('send.email')} action={sending.emailPdf} isDisabled={!hasEmail} />
      </View>
      {!hasEmail && (
        <Card>
          <MissingEmailHint record={record} />
        </Card>
      )}
    </>
  );
}

interface ActionTileProps {
  icon: IconName;
  label: string;
  action: AsyncAction;
  isDisabled?: boolean;
}

function ActionTile({ icon, label, action, isDisabled = false }: ActionTileProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={action.isRunning}
      disabled={isDisabled}
      onPress={() => action.run()}
      className={clsx('min-w-14 items-center gap-1 active:opacity-60', isDisabled && 'opacity-40')}
    >
      <IconTile icon={icon} isLarge isLoading={action.isRunning} />
      <AppText variant="caption" weight="medium" className="text-center">
        {label.replace(' ', '\n')}
      </AppText>
    </Pressable>
  );
}
