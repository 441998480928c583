import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyFormatRow } from '@/components/business/CurrencyFormatRow';
import { DateFormatRow } from '@/components/business/DateFormatRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import type { BusinessDetails } from '@/domain/business';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSaveBusinessMutation } from '@/store/businessApi';

export function FormatSettings(): ReactElement {
  const { t } = useTranslation();
  const { business } = useActiveBusiness();
  const [saveBusiness] = useSaveBusinessMutation();

  const update = useAsyncAction(t('errors.saveFailed'), (changes: Partial<BusinessDetails>) =>
    saveBusiness({ businessId: business.id, details: { ...business, ...changes } }).unwrap(),
  );

  return (
    <Section title={t('settings.formats')}>
      <ListGroup>
        <CurrencyFormatRow currency={business.currency} format={business} onChange={update.run} />
        <DateFormatRow dateFormat={business.dateFormat} onChange={(dateFormat) => update.run({ dateFormat })} />
      </ListGroup>
    </Section>
  );
}
