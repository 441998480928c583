import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/designTokens';
import { useThemeColors } from '@/contexts/ThemeContext';

export function Spinner({ color = 'foreground' }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();

  return <ActivityIndicator color={colors[color]} aria-label={t('common.loading')} />;
}
