import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { CardFooter } from '@/components/ui/Card';
import { TextButton } from '@/components/ui/TextButton';
import type { OrderRecord } from '@/services/orders/findOrderRecord';

export function MissingEmailHint({ record }: { record: OrderRecord }): ReactElement {
  const { t } = useTranslation();

  function editVendor(): void {
    router.navigate({ pathname: '/contact-form', params: { kind: 'vendor', contactId: record.order.vendorId } });
  }

  return (
    <CardFooter className="py-0">
      <AppText variant="caption" weight="medium" className="flex-1 py-3">
        {t('send.emailMissing')}
      </AppText>
      {!record.isVendorDeleted && <TextButton label={t('send.addEmail')} onPress={editVendor} />}
    </CardFooter>
  );
}
