import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessAvatar } from '@/components/business/BusinessAvatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { formatSingleLineAddress } from '@/domain/contact';

export function BusinessSection(): ReactElement {
  const { t } = useTranslation();
  const { business } = useActiveBusiness();

  function editBusiness(): void {
    router.navigate({ pathname: '/business-form', params: { businessId: business.id } });
  }

  return (
    <Section title={t('editor.from')} action={<TextButton label={t('business.editTitle')} onPress={editBusiness} />}>
      <Card>
        <ListRow
          leading={<BusinessAvatar business={business} />}
          title={business.name}
          subtitle={formatSingleLineAddress(business.address)}
          subtitleLineCount={1}
        />
      </Card>
    </Section>
  );
}
