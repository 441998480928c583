import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/designTokens';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { useDisclosure } from '@/hooks/useDisclosure';

import { BusinessAvatar } from './BusinessAvatar';
import { BusinessList } from './BusinessList';

export function BusinessSwitcher(): ReactElement {
  const { t } = useTranslation();
  const { business } = useActiveBusiness();
  const sheet = useDisclosure();

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('business.switcher.open', { name: business.name })}
        onPress={sheet.open}
        className="min-h-11 shrink flex-row items-center gap-2 rounded-full bg-appBarControl pl-2 pr-2.5 active:opacity-70"
      >
        <BusinessAvatar business={business} size="small" />
        <AppText
          weight="semibold"
          color="onAppBar"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="shrink"
        >
          {business.name}
        </AppText>
        <Icon name="chevron-down" size={18} color="onAppBar" />
      </Pressable>
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('business.switcher.title')}>
        <BusinessList onClose={sheet.close} />
      </Sheet>
    </>
  );
}
