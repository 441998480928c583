import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Spinner } from '@/components/ui/Spinner';

import type { TaskProgress } from './useCancelableTask';

export function ProgressActionBar({ label, progress }: { label: string; progress: TaskProgress }): ReactElement {
  const { t } = useTranslation();
  const percent = Math.floor(progress.fraction * 100);
  const isFinishing = progress.fraction === 1;

  const summary = (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2 py-1"
    >
      <View className="flex-row items-center gap-2">
        <Spinner />
        <AppText variant="label" className="flex-1">
          {isFinishing ? t('backup.finishing') : label}
        </AppText>
        <AppText variant="label">{t('backup.percent', { percent })}</AppText>
      </View>
      <ProgressBar fraction={progress.fraction} />
      <AppText variant="caption" color="foregroundMuted">
        {t('backup.keepOpen')}
      </AppText>
    </View>
  );

  return (
    <ActionBar summary={summary}>
      <Button
        label={t('common.cancel')}
        variant="outline"
        isDisabled={isFinishing}
        onPress={progress.cancel}
        className="grow"
      />
    </ActionBar>
  );
}
