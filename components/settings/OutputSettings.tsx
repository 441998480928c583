import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { OptionRow } from '@/components/ui/OptionRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { PAPER_SIZES } from '@/domain/settings';

import { useSettingsUpdate } from './useSettingsUpdate';

const TOGGLES = [
  { name: 'shareAsImage', icon: 'image' },
  { name: 'logoWatermark', icon: 'droplet' },
  { name: 'signatureBelowTotal', icon: 'pen-tool' },
  { name: 'attachmentsInPdf', icon: 'paperclip' },
] as const;

export function OutputSettings(): ReactElement {
  const { t } = useTranslation();
  const { business, settings } = useActiveBusiness();
  const update = useSettingsUpdate();

  const paperOptions = PAPER_SIZES.map((value) => ({
    value,
    label: t(`settings.paperSizes.${value}.name`),
    description: t(`settings.paperSizes.${value}.dimensions`),
  }));

  return (
    <Section title={t('settings.pdfAndSharing')}>
      <ListGroup>
        {TOGGLES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`settings.toggles.${name}.title`)}
            subtitle={
              name === 'logoWatermark' && !business.logoUri ? t('settings.noLogo') : t(`settings.toggles.${name}.hint`)
            }
            isOn={settings[name]}
            onChange={(isOn) => update.run({ [name]: isOn })}
          />
        ))}
        <OptionRow
          icon="file"
          title={t('settings.paperSize')}
          options={paperOptions}
          selectedValue={settings.paperSize}
          onSelect={(paperSize) => update.run({ paperSize })}
        />
      </ListGroup>
    </Section>
  );
}
