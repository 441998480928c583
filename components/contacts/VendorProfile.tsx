import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useDependencies } from '@/contexts/DependenciesContext';
import { type Contact, formatSingleLineAddress } from '@/domain/contact';
import { createMailUrl, createPhoneUrl } from '@/domain/contactUrls';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { VendorStatistics } from './VendorStatistics';

export function VendorProfile({ vendor }: { vendor: Contact }): ReactElement {
  const { t } = useTranslation();
  const { urlLauncher } = useDependencies();
  const { name, contactPerson, address, phone, email, notes } = vendor;

  const call = useAsyncAction(t('contacts.vendorPage.callFailed'), () => urlLauncher.openUrl(createPhoneUrl(phone)));
  const mail = useAsyncAction(t('send.noMailApp.title'), () => urlLauncher.openUrl(createMailUrl(email)));

  return (
    <>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size="large" />
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
          {[contactPerson, formatSingleLineAddress(address)].filter(Boolean).map((line) => (
            <AppText key={line} variant="caption" color="foregroundMuted" selectable>
              {line}
            </AppText>
          ))}
        </View>
      </View>
      {vendor.deletedAt !== null && <Notice message={t('contacts.vendorPage.deleted')} />}
      <VendorStatistics vendor={vendor} />
      {(phone !== '' || email !== '') && (
        <ListGroup>
          {phone !== '' && <ListRow icon="phone" title={phone} onPress={call.run} />}
          {email !== '' && <ListRow icon="mail" title={email} onPress={mail.run} />}
        </ListGroup>
      )}
      {notes !== '' && (
        <Card className="p-4">
          <AppText variant="caption" color="foregroundMuted">
            {t('contacts.fields.notes')}
          </AppText>
          <AppText selectable>{notes}</AppText>
        </Card>
      )}
    </>
  );
}
