import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RadioRow } from '@/components/ui/RadioRow';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { useActionMenu } from '@/hooks/useActionMenu';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteAction } from '@/hooks/useDeleteAction';
import type { BusinessSummary } from '@/services/business/listBusinessSummaries';
import { useActivateBusinessMutation, useDeleteBusinessMutation, useListBusinessesQuery } from '@/store/businessApi';

import { BusinessAvatar } from './BusinessAvatar';

export function BusinessList({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { business: activeBusiness } = useActiveBusiness();
  const query = useListBusinessesQuery();
  const [activateBusiness] = useActivateBusinessMutation();
  const [deleteBusiness] = useDeleteBusinessMutation();
  const showActionMenu = useActionMenu();
  const deletion = useDeleteAction();

  const activate = useAsyncAction(t('business.switcher.switchFailed'), async (businessId: string) => {
    await activateBusiness(businessId).unwrap();
    onClose();
  });

  function openForm(businessId?: string): void {
    onClose();
    router.navigate({ pathname: '/business-form', params: { businessId } });
  }

  function showOptions({ business: { id, name }, orderCount }: BusinessSummary): void {
    const editAction = { label: t('common.edit'), onSelect: () => openForm(id) };
    if (query.data?.length === 1) {
      showActionMenu(t('business.switcher.onlyBusiness', { name }), [editAction]);
      return;
    }

    const consequences = t('business.switcher.deleteMessage', { count: orderCount });
    const requestDeletion = (): Promise<void> =>
      deletion.run({ name, consequences, deleteRecord: () => deleteBusiness(id).unwrap() });
    showActionMenu(name, [editAction, { label: t('common.delete'), isDestructive: true, onSelect: requestDeletion }]);
  }

  if (!query.data) {
    return <QueryFallback query={query} />;
  }

  return (
    <>
      <ListGroup>
        {query.data.map(({ business, orderCount }) => (
          <RadioRow
            key={business.id}
            leading={<BusinessAvatar business={business} />}
            title={business.name}
            subtitle={`${t('orders.count', { count: orderCount })} · ${business.currency}`}
            isChecked={business.id === activeBusiness.id}
            onPress={() => activate.run(business.id)}
            action={
              <IconButton
                icon="more-horizontal"
                label={t('business.switcher.options', { name: business.name })}
                onPress={() => showOptions({ business, orderCount })}
              />
            }
          />
        ))}
      </ListGroup>
      <Button label={t('business.switcher.add')} icon="plus" variant="outline" onPress={openForm} />
    </>
  );
}
