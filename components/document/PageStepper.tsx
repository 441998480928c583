import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';

interface PageStepperProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

/** Wraps around, so that the last page with its totals is one tap from the first. */
export function PageStepper({ pageIndex, pageCount, onChange }: PageStepperProps): ReactElement | null {
  const { t } = useTranslation();
  if (pageCount <= 1) {
    return null;
  }

  return (
    <View className="flex-row items-center justify-center gap-1">
      <IconButton
        icon="chevron-left"
        label={t('documents.previousPage')}
        onPress={() => onChange((pageIndex + pageCount - 1) % pageCount)}
      />
      <AppText variant="caption" weight="semibold" color="foregroundMuted" aria-live="polite">
        {t('documents.pageNumber', { pageNumber: pageIndex + 1, pageCount })}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('documents.nextPage')}
        onPress={() => onChange((pageIndex + 1) % pageCount)}
      />
    </View>
  );
}
