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

interface TemplateCarouselProps {
  content: OrderContent;
  thumbnailSize: number;
  selectedId: TemplateId;
  onSelect: (templateId: TemplateId) => void;
}

/** Shows the top of the first page of `content` in each template. */
export const TemplateCarousel = memo(function TemplateCarousel({
  content,
  thumbnailSize,
  selectedId,
  onSelect,
}: TemplateCarouselProps): ReactElement {
  const { t } = useTranslation();
  const { settings } = useActiveBusiness();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow justify-between gap-1.5"
    >
      {TEMPLATE_IDS.map((templateId) => {
        const [firstPage] = layoutOrderPages(content, templateId, settings);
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
              className={clsx('overflow-hidden rounded-xl border-2', isSelected ? 'border-emphasis' : 'border-divider')}
            >
              {firstPage && <PageView page={{ ...firstPage, height: firstPage.width }} width={thumbnailSize} />}
            </View>
            <AppText variant="caption" weight="semibold" color={isSelected ? 'foreground' : 'foregroundMuted'}>
              {name}
            </AppText>
          </Pressable>
        );
      })}
    </ScrollView>
  );
});
