import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { BusinessSummary } from '@/services/business/listBusinessSummaries';

/** Shows initials, because the logos of a backup are not extracted yet. */
export function BusinessSummaryList({ summaries }: { summaries: BusinessSummary[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {summaries.map(({ business, orderCount }) => (
        <ListRow
          key={business.id}
          leading={<Avatar name={business.name} size="tile" />}
          title={business.name}
          subtitle={t('orders.count', { count: orderCount })}
        />
      ))}
    </ListGroup>
  );
}
