import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

export function RestoreLink({ hint }: { hint: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <ListRow
        icon="rotate-ccw"
        title={t('backup.restore.open')}
        subtitle={hint}
        onPress={() => router.navigate('/restore')}
      />
    </ListGroup>
  );
}
