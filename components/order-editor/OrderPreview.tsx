import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOrderContent, useOrderPages } from '@/components/document/documentHooks';
import { PageGallery } from '@/components/document/PageGallery';
import { TemplateCarousel } from '@/components/document/TemplateCarousel';
import { QuickEditSheet } from '@/components/line-items/QuickEditSheet';
import { Button } from '@/components/ui/Button';
import { COMPACT_SHEET_HEIGHT } from '@/components/ui/SheetModal';
import { useDisclosure } from '@/hooks/useDisclosure';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch } from '@/store/storeHooks';

import { usePrintableDraft } from './draftHooks';

const THUMBNAIL_SIZE = 48;
const MIN_ACTION_BAR_HEIGHT = 112;

export function OrderPreview({ isFullScreen }: { isFullScreen: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const itemsSheet = useDisclosure();

  function renderFooter(): ReactElement {
    if (isFullScreen) {
      return <View style={{ height: insets.bottom }} />;
    }
    if (itemsSheet.isOpen) {
      // The sheet covers this spacer and the action bar, so the whole page stays visible above it.
      return <View style={{ height: COMPACT_SHEET_HEIGHT - MIN_ACTION_BAR_HEIGHT - insets.bottom }} />;
    }
    return <PreviewToolbar onEditItems={itemsSheet.open} />;
  }

  return (
    <>
      <DraftPages />
      {renderFooter()}
      <QuickEditSheet isOpen={itemsSheet.isOpen && !isFullScreen} onClose={itemsSheet.close} />
    </>
  );
}

/** A component of its own, so that an edit renders only the pages. */
function DraftPages(): ReactElement {
  return <PageGallery pages={useOrderPages(usePrintableDraft())} />;
}

function PreviewToolbar({ onEditItems }: { onEditItems: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const order = usePrintableDraft();
  // The thumbnails draw in a later, interruptible render, after the page.
  const content = useDeferredValue(useOrderContent(order), null);

  return (
    <View className="flex-row items-start justify-between gap-2 px-5 pb-2">
      <View className="shrink">
        <TemplateCarousel
          content={content}
          thumbnailSize={THUMBNAIL_SIZE}
          selectedId={order.templateId}
          onSelect={(templateId) => dispatch(draftActions.updateDraft({ templateId }))}
        />
      </View>
      <Button
        label={t('lineItems.title')}
        icon="edit-2"
        variant="outline"
        isCompact
        onPress={onEditItems}
        className="mt-1"
      />
    </View>
  );
}
