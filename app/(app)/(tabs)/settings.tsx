import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DataSettings } from '@/components/settings/DataSettings';
import { FormatSettings } from '@/components/settings/FormatSettings';
import { NewOrderSettings } from '@/components/settings/NewOrderSettings';
import { OutputSettings } from '@/components/settings/OutputSettings';
import { TemplateSettings } from '@/components/settings/TemplateSettings';
import { TabScreen } from '@/components/shell/TabScreen';
import { AppText } from '@/components/ui/AppText';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TAB_BAR_CLEARANCE } from '@/constants/designTokens';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <TabScreen title={t('settings.title')}>
      <ScreenScrollView paddingBottom={TAB_BAR_CLEARANCE}>
        <TemplateSettings />
        <NewOrderSettings />
        <OutputSettings />
        <FormatSettings />
        <DataSettings />
        <AppText variant="caption" color="foregroundMuted" className="mt-2 text-center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScreenScrollView>
    </TabScreen>
  );
}
