import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import type { LineItemDetails } from '@/domain/lineItem';

import { LineItemReview } from './LineItemReview';
import { PasteField } from './PasteField';
import type { SpreadsheetSource } from './useSpreadsheetSource';

interface LineItemImportProps {
  source: SpreadsheetSource;
  onAdd: (lineItems: LineItemDetails[]) => void;
}

export function LineItemImport({ source, onAdd }: LineItemImportProps): ReactElement {
  const { t } = useTranslation();

  if (source.spreadsheet) {
    return <LineItemReview spreadsheet={source.spreadsheet} onAdd={onAdd} onClose={source.closeSpreadsheet} />;
  }

  return (
    <>
      <ScreenScrollView>
        {source.errorMessage !== null && <Notice isError message={source.errorMessage} />}
        <Card>
          <ListRow
            icon="file-plus"
            title={t('spreadsheets.source.chooseFile')}
            subtitle={t('spreadsheets.source.fileHint')}
            isLoading={source.isReading}
            onPress={source.pickFile}
          />
        </Card>
        <PasteField text={source.pastedText} onChangeText={source.setPastedText} />
        <AppText variant="caption" color="foregroundMuted" className="px-0.5">
          {t('spreadsheets.source.pasteHint')}
        </AppText>
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('spreadsheets.source.review')}
          isDisabled={source.pastedText.trim() === ''}
          onPress={source.readPastedText}
          className="grow"
        />
      </ActionBar>
    </>
  );
}
