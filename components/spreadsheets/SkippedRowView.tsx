import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LIMITS } from '@/domain/limits';
import type { SkippedRow } from '@/domain/spreadsheets/reviewRows';
import { formatRowPreview } from '@/domain/spreadsheets/sheet';

import type { ImportField } from './ImportField';

export function SkippedRowView({ row }: { row: SkippedRow<ImportField> }): ReactElement {
  const { t } = useTranslation();
  const { rowNumber, reason } = row;
  const isError = reason.type === 'invalid' || reason.type === 'extraCells';
  const reasonText =
    reason.type === 'invalid'
      ? t('spreadsheets.skipReasons.invalid', {
          field: t(`spreadsheets.fields.${reason.field}`),
          message: t(`validation.${reason.errorCode}`, { replace: LIMITS }),
        })
      : t(`spreadsheets.skipReasons.${reason.type}`);

  return (
    <View accessible className="gap-1 px-4 py-3">
      <View className="flex-row items-start gap-3">
        <AppText weight="semibold" numberOfLines={2} className="flex-1">
          {formatRowPreview(row)}
        </AppText>
        <View className="rounded-full bg-track px-2 py-0.5">
          <AppText variant="micro" weight="semibold" color="foregroundMuted">
            {t('spreadsheets.review.row', { rowNumber })}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" color={isError ? 'danger' : 'foregroundMuted'}>
        {reasonText}
      </AppText>
    </View>
  );
}
