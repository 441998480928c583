import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangePicker } from '@/components/reports/DateRangePicker';
import { useDateRangeSelection } from '@/components/reports/useDateRangeSelection';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/RadioRow';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import type { IconName } from '@/constants/iconName';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { EXPORT_KINDS, exportCsv, type ExportKind, usesDateRange } from '@/services/spreadsheets/exportCsv';

const ICONS: Record<ExportKind, IconName> = {
  orders: 'file-text',
  lineItems: 'list',
  vendor: 'truck',
  recipient: 'map-pin',
};

export function ExportForm(): ReactElement {
  const { t } = useTranslation();
  const { business } = useActiveBusiness();
  const { formatDate } = useFormatter();
  const dependencies = useDependencies();
  const requestConfirmation = useConfirmation();
  const [selectedKind, setSelectedKind] = useState<ExportKind>('orders');
  const selection = useDateRangeSelection('lastThreeMonths');
  const { startDate, endDate } = selection.range;

  const share = useAsyncAction(t('spreadsheets.export.failed'), async () => {
    const file = await exportCsv(dependencies, { business, kind: selectedKind, range: selection.range });
    if (file) {
      await dependencies.shareSheet.shareFile(file);
      return;
    }

    void requestConfirmation({
      icon: 'info',
      title: t('spreadsheets.export.emptyTitle'),
      message: t(`spreadsheets.export.${selectedKind}.emptyMessage`),
      confirmLabel: t('common.ok'),
    });
  });

  return (
    <>
      <ScreenScrollView>
        <ListGroup>
          {EXPORT_KINDS.map((kind) => (
            <RadioRow
              key={kind}
              icon={ICONS[kind]}
              title={t(`spreadsheets.export.${kind}.label`)}
              subtitle={t(`spreadsheets.export.${kind}.description`)}
              isChecked={kind === selectedKind}
              onPress={() => setSelectedKind(kind)}
            />
          ))}
        </ListGroup>
        {usesDateRange(selectedKind) && (
          <Section title={t('spreadsheets.export.rangeTitle')}>
            <DateRangePicker selection={selection} />
            <AppText variant="caption" color="foregroundMuted" className="px-0.5">
              {t('spreadsheets.export.range', { startDate: formatDate(startDate), endDate: formatDate(endDate) })}
            </AppText>
          </Section>
        )}
        <Notice message={t('spreadsheets.export.hint', { businessName: business.name })} />
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('spreadsheets.export.submit')}
          icon="share"
          isLoading={share.isRunning}
          onPress={share.run}
          className="grow"
        />
      </ActionBar>
    </>
  );
}
