import { type ReactElement, type ReactNode, useCallback, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PageGallery } from '@/components/document/PageGallery';
import { TemplateCarousel } from '@/components/document/TemplateCarousel';
import { useOrderDocument } from '@/components/document/useOrderDocument';
import { QuickEditSheet } from '@/components/line-items/QuickEditSheet';
import { Button } from '@/components/ui/Button';
import { COMPACT_SHEET_HEIGHT } from '@/components/ui/SheetModal';
import type { TemplateId } from '@/domain/settings';
import { useDisclosure } from '@/hooks/useDisclosure';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch } from '@/store/storeHooks';

import { usePrintableDraft } from './draftHooks';

const THUMBNAIL_SIZE = 54;
const MIN_ACTION_BAR_HEIGHT = 112;

export function OrderPreview({ isFullScreen }: { isFullScreen: boolean }): ReactElement {
  const { t } = useTranslation();
  const itemsSheet = useDisclosure();

  return (
    <>
      <DraftPages
        hasToolbar={!isFullScreen}
        // The open sheet covers the toolbar and the action bar. The taller toolbar keeps the whole page above it.
        toolbarMinHeight={itemsSheet.isOpen ? COMPACT_SHEET_HEIGHT - MIN_ACTION_BAR_HEIGHT : 0}
        toolbarAction={
          <Button
            label={t('lineItems.title')}
            icon="edit-2"
            variant="outline"
            isCompact
            onPress={itemsSheet.open}
            className="mt-2"
          />
        }
      />
      <QuickEditSheet isOpen={itemsSheet.isOpen && !isFullScreen} onClose={itemsSheet.close} />
    </>
  );
}

interface DraftPagesProps {
  hasToolbar: boolean;
  toolbarMinHeight: number;
  toolbarAction: ReactNode;
}

/** The part of the preview that renders at every edit. */
function DraftPages({ hasToolbar, toolbarMinHeight, toolbarAction }: DraftPagesProps): ReactElement {
  const dispatch = useAppDispatch();
  const order = usePrintableDraft();
  const { content, pages } = useOrderDocument(order);
  // The thumbnails update in a later, interruptible render.
  const thumbnailContent = useDeferredValue(content);
  const selectTemplate = useCallback(
    (templateId: TemplateId) => dispatch(draftActions.updateDraft({ templateId })),
    [dispatch],
  );

  return (
    <>
      <PageGallery pages={pages} />
      {hasToolbar && (
        <View className="flex-row items-start justify-between gap-2 px-5 pb-2" style={{ minHeight: toolbarMinHeight }}>
          <View className="shrink">
            <TemplateCarousel
              content={thumbnailContent}
              thumbnailSize={THUMBNAIL_SIZE}
              selectedId={order.templateId}
              onSelect={selectTemplate}
            />
          </View>
          {toolbarAction}
        </View>
      )}
    </>
  );
}
