import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessForm } from '@/components/business/BusinessForm';
import { closeScreen } from '@/components/ui/closeScreen';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { StackScreen } from '@/components/ui/StackScreen';
import { useListBusinessesQuery } from '@/store/businessApi';

export default function BusinessFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { businessId } = useLocalSearchParams<{ businessId?: string }>();
  const query = useListBusinessesQuery(undefined, { skip: !businessId });
  const business = query.data?.find((summary) => summary.business.id === businessId)?.business;
  const title = businessId ? t('business.editTitle') : t('business.newTitle');

  if (businessId && !business) {
    return <FallbackScreen title={title} query={query} isModal />;
  }

  return (
    <StackScreen title={title} isModal>
      <BusinessForm business={business} submitLabel={t('business.submit')} onSaved={closeScreen} />
    </StackScreen>
  );
}
