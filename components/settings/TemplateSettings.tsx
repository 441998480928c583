import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOrderContent } from '@/components/document/documentHooks';
import { TemplateCarousel } from '@/components/document/TemplateCarousel';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { createSpecimenOrder } from '@/documents/order/createSpecimenOrder';
import { TEMPLATE_IDS } from '@/domain/settings';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useToday } from '@/hooks/useToday';
import { DOCUMENT_LABELS } from '@/services/documents/documentLabels';

import { useSettingsUpdate } from './useSettingsUpdate';

/** The border of a thumbnail and its share of the gaps. */
const THUMBNAIL_SPACING = 12;

export function TemplateSettings(): ReactElement {
  const { t } = useTranslation();
  const profile = useActiveBusiness();
  const today = useToday();
  const update = useSettingsUpdate();
  const { width, onLayout } = useMeasuredSize();

  const specimenOrder = useMemo(() => createSpecimenOrder(profile, DOCUMENT_LABELS, today), [profile, today]);
  const content = useOrderContent(specimenOrder);

  return (
    <Section title={t('settings.defaultTemplate')}>
      <Card className="p-3">
        <View onLayout={onLayout}>
          <TemplateCarousel
            content={content}
            thumbnailSize={width / TEMPLATE_IDS.length - THUMBNAIL_SPACING}
            selectedId={profile.settings.defaultTemplateId}
            onSelect={(defaultTemplateId) => update.run({ defaultTemplateId })}
          />
        </View>
      </Card>
    </Section>
  );
}
