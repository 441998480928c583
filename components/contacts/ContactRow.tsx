import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import type { ContactSummary } from '@/database/repositories/ContactRepository';
import { getContactCaption } from '@/domain/contact';

export function ContactRow({ contact, onPress }: { contact: ContactSummary; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const orderCountText = contact.kind === 'vendor' ? t('orders.count', { count: contact.orderCount }) : '';
  const subtitle = [orderCountText, getContactCaption(contact, contact.kind)].filter(Boolean).join(' · ');

  return (
    <ListRow
      leading={<Avatar name={contact.name} />}
      title={contact.name}
      subtitle={subtitle}
      subtitleLineCount={1}
      onPress={onPress}
    />
  );
}
