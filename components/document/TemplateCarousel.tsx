import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { layoutOrderPages } from '@/documents/order/layoutOrderPages';
import type { OrderContent } from '@/documents/order/OrderContent';
import { TEMPLATE_IDS, type TemplateId } from '@/domain/settings';

import { PageView } from './PageView';

/** More rows than the top square of any template shows. */
const THUMBNAIL_ROW_COUNT = 30;

interface TemplateCarouselProps {
  /** Null draws blank thumbnails. */
  content: OrderContent | null;
  thumbnailSize: number;
  selectedId: TemplateId;
  onSelect: (templateId: TemplateId) => void;
}

export function TemplateCarousel({
  content,
  thumbnailSize,
  selectedId,
  onSelect,
}: TemplateCarouselProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow justify-between gap-1.5"
    >
      {TEMPLATE_IDS.map((templateId) => {
        const name = t(`documents.templates.${templateId}.name`);
        const isSelected = templateId === selectedId;

        return (
          <Pressable
            key={templateId}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onSelect(templateId)}
            className="items-center gap-0.5 active:opacity-70"
          >
            <View
              aria-hidden
              className={clsx(
                'overflow-hidden rounded-xl border-2 bg-paper',
                isSelected ? 'border-emphasis' : 'border-divider',
              )}
            >
              <View style={{ width: thumbnailSize, height: thumbnailSize }}>
                {content && <TemplateThumbnail content={content} templateId={templateId} size={thumbnailSize} />}
              </View>
            </View>
            <AppText variant="caption" weight="semibold" color={isSelected ? 'foreground' : 'foregroundMuted'}>
              {name}
            </AppText>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

interface TemplateThumbnailProps {
  content: OrderContent;
  templateId: TemplateId;
  size: number;
}

/** The top square of the first page. */
const TemplateThumbnail = memo(function TemplateThumbnail({
  content,
  templateId,
  size,
}: TemplateThumbnailProps): ReactElement | null {
  const { settings } = useActiveBusiness();
  const itemTable = { ...content.itemTable, rows: content.itemTable.rows.slice(0, THUMBNAIL_ROW_COUNT) };
  const [firstPage] = layoutOrderPages({ ...content, itemTable }, templateId, settings);

  return firstPage ? <PageView page={{ ...firstPage, height: firstPage.width }} width={size} /> : null;
});
