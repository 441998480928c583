import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useThemeColors } from '@/contexts/ThemeContext';

interface BrandScreenProps {
  /** Shown in the app bar, under the app's name. */
  introduction?: ReactNode;
  children: ReactNode;
}

/** The frame of the screens that appear before a business is active. */
export function BrandScreen({ introduction, children }: BrandScreenProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();

  const appBar = (
    <View className="gap-2 px-6 py-3">
      <View className="flex-row items-center gap-2.5">
        <Svg width={28} height={34} viewBox="20 14 60 72" aria-hidden>
          <Path
            d="M48 14H76a4 4 0 0 1 4 4V58a28 28 0 0 1-28 28H24a4 4 0 0 1-4-4V42a28 28 0 0 1 28-28Z"
            fill={colors.emphasis}
          />
          <Path d="M42 36h24M34 50h32M34 64h18" stroke={colors.onEmphasis} strokeWidth={6} strokeLinecap="round" />
        </Svg>
        <AppText variant="title" color="onAppBar">
          {t('common.appName')}
        </AppText>
      </View>
      {introduction}
    </View>
  );

  return <ScreenFrame appBar={appBar}>{children}</ScreenFrame>;
}
