import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { useGetAvailableNumberQuery } from '@/store/orderApi';

export function NewOrderSettings(): ReactElement {
  const { t } = useTranslation();
  const { business, settings } = useActiveBusiness();
  const { data: availableNumber } = useGetAvailableNumberQuery(business.id);

  return (
    <Section title={t('settings.newOrders')}>
      <ListGroup>
        <ListRow
          icon="hash"
          title={t('settings.numbering')}
          value={availableNumber?.orderNumber}
          onPress={() => router.navigate('/numbering')}
        />
        <ListRow
          icon="align-left"
          title={t('settings.defaultTerms')}
          subtitle={settings.defaultTerms || t('common.notSet')}
          subtitleLineCount={1}
          onPress={() => router.navigate('/default-terms')}
        />
      </ListGroup>
    </Section>
  );
}
