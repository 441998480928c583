import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VendorOrderList } from '@/components/contacts/VendorOrderList';
import { VendorProfile } from '@/components/contacts/VendorProfile';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { type AppBarAction, StackScreen } from '@/components/ui/StackScreen';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { useOpenOrderEditor } from '@/hooks/useOpenOrderEditor';
import { useGetContactQuery } from '@/store/contactApi';

export default function VendorScreen(): ReactElement {
  const { t } = useTranslation();
  const { vendorId } = useLocalSearchParams<{ vendorId: string }>();
  const { business } = useActiveBusiness();
  const query = useGetContactQuery(vendorId);
  const openOrderEditor = useOpenOrderEditor();

  const vendor = query.currentData;
  if (vendor?.businessId !== business.id) {
    return <FallbackScreen title={t('contacts.vendor.singular')} query={query} />;
  }

  const isActive = vendor.deletedAt === null;
  const editAction: AppBarAction = {
    icon: 'edit-2',
    label: t('contacts.vendor.editTitle'),
    onPress: () => router.navigate({ pathname: '/contact-form', params: { kind: 'vendor', contactId: vendorId } }),
  };

  return (
    <StackScreen title={t('contacts.vendor.singular')} action={isActive ? editAction : undefined}>
      <VendorOrderList vendor={vendor} header={<VendorProfile vendor={vendor} />} />
      <ActionBar>
        <Button
          label={t('contacts.vendorPage.newOrder')}
          icon="plus"
          isDisabled={!isActive}
          onPress={() => openOrderEditor.run({ vendorId })}
          className="grow"
        />
      </ActionBar>
    </StackScreen>
  );
}
