import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { RestoreLink } from '@/components/backup/RestoreLink';
import { BusinessForm } from '@/components/business/BusinessForm';
import { BrandScreen } from '@/components/shell/BrandScreen';
import { AppText } from '@/components/ui/AppText';

export default function SetupScreen(): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  // On a small phone, the introduction and the keyboard together would leave no room for the focused field.
  const introduction = !isKeyboardVisible && (
    <View>
      <AppText role="heading" variant="screenTitle" color="onAppBar">
        {t('business.setupTitle')}
      </AppText>
      <AppText color="onAppBarMuted">{t('business.setupSubtitle')}</AppText>
    </View>
  );

  return (
    <BrandScreen introduction={introduction}>
      <BusinessForm submitLabel={t('business.setupSubmit')}>
        <RestoreLink hint={t('backup.restore.firstRunHint')} />
      </BusinessForm>
    </BrandScreen>
  );
}
