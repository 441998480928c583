import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { ListGroupCell } from '@/components/ui/ListGroupCell';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { useDraftField } from '@/store/storeHooks';

import { useDraftError } from './draftHooks';

export function ItemsHeader(): ReactElement {
  const { t } = useTranslation();

  return (
    <Section
      title={t('lineItems.title')}
      action={<TextButton label={t('lineItems.several.title')} onPress={() => router.navigate('/add-items')} />}
    />
  );
}

interface ItemsFooterProps {
  isCollapsed: boolean;
  onExpand: () => void;
}

export function ItemsFooter({ isCollapsed, onExpand }: ItemsFooterProps): ReactElement {
  const { t } = useTranslation();
  const lineCount = useDraftField('lineItems').length;
  const errorCode = useDraftError('lineItems');

  return (
    <>
      <View>
        {isCollapsed && (
          <ListGroupCell isFirst={false} isLast={false}>
            <TextButton
              label={t('lineItems.showAll', { lineCount })}
              icon="chevron-down"
              onPress={onExpand}
              className="py-3.5"
            />
          </ListGroupCell>
        )}
        <ListGroupCell isFirst={lineCount === 0} isLast>
          <TextButton
            label={t('lineItems.add')}
            icon="plus"
            onPress={() => router.navigate('/line-item')}
            className="bg-surfaceVariant py-3.5"
          />
        </ListGroupCell>
      </View>
      <FieldError errorCode={errorCode} />
    </>
  );
}
