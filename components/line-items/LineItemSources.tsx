import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { LineItemImport } from '@/components/spreadsheets/LineItemImport';
import { useSpreadsheetSource } from '@/components/spreadsheets/useSpreadsheetSource';
import { closeScreen } from '@/components/ui/closeScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import type { LineItemDetails } from '@/domain/lineItem';
import { LINE_ITEM_NAME_PATTERNS } from '@/domain/spreadsheets/lineItemFields';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { ReorderList } from './ReorderList';
import { useLineItemAddition } from './useLineItemAddition';
import { useReorderSelection } from './useReorderSelection';

const SEGMENTS = ['reorder', 'import'] as const;
type Segment = (typeof SEGMENTS)[number];

/** The two ways to add several lines to the draft. */
export function LineItemSources(): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const addLineItems = useLineItemAddition();
  const [segment, setSegment] = useState<Segment>('reorder');
  const selection = useReorderSelection();
  const source = useSpreadsheetSource(LINE_ITEM_NAME_PATTERNS);

  const labels = { reorder: t('lineItems.orderedBefore'), import: t('spreadsheets.source.segment') };
  const hasInput = {
    reorder: selection.inputs.size > 0,
    import: source.spreadsheet !== null || source.pastedText.trim() !== '',
  };
  const { disableGuard } = useDiscardGuard(hasInput.reorder || hasInput.import);

  function selectSegment(nextSegment: Segment): void {
    Keyboard.dismiss();
    setSegment(nextSegment);
  }

  async function confirmDiscard(discardedSegment: Segment): Promise<boolean> {
    const answer = await requestConfirmation({
      icon: 'alert-triangle',
      title: t('spreadsheets.lineItems.unfinished.title'),
      message: t('spreadsheets.lineItems.unfinished.message', { segment: labels[discardedSegment] }),
      confirmLabel: t('spreadsheets.lineItems.unfinished.confirm'),
      declineLabel: t('common.discard.decline'),
    });
    return answer === 'confirmed';
  }

  async function addItems(lineItems: LineItemDetails[]): Promise<void> {
    const otherSegment = segment === 'reorder' ? 'import' : 'reorder';
    if (hasInput[otherSegment] && !(await confirmDiscard(otherSegment))) {
      return;
    }

    if (addLineItems(lineItems)) {
      disableGuard();
      closeScreen();
    }
  }

  return (
    <>
      <View className="px-5 pt-4">
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: labels[value] }))}
          selectedValue={segment}
          onSelect={selectSegment}
        />
      </View>
      <SegmentPanel isVisible={segment === 'reorder'}>
        <ReorderList selection={selection} onAdd={addItems} />
      </SegmentPanel>
      <SegmentPanel isVisible={segment === 'import'}>
        <LineItemImport source={source} onAdd={addItems} />
      </SegmentPanel>
    </>
  );
}

/** Stays mounted while hidden, so that its search, column mapping and quantities survive a switch. */
function SegmentPanel({ isVisible, children }: { isVisible: boolean; children: ReactNode }): ReactElement {
  return <View style={{ flex: 1, display: isVisible ? 'flex' : 'none' }}>{children}</View>;
}
