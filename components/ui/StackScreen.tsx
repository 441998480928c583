import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/designTokens';
import type { IconName } from '@/constants/iconName';

import { AppText } from './AppText';
import { closeScreen } from './closeScreen';
import { IconButton } from './IconButton';
import { ScreenFrame } from './ScreenFrame';

/** A longer title, such as a long order number, is set smaller and may take two lines. */
const MAX_SHORT_TITLE_LENGTH = 20;

export interface AppBarAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface StackScreenProps {
  title: string;
  /** Shows a close button instead of a back button. */
  isModal?: boolean;
  action?: AppBarAction;
  children: ReactNode;
}

export function StackScreen({ title, isModal = false, action, children }: StackScreenProps): ReactElement {
  const { t } = useTranslation();

  const appBar = (
    <View className="flex-row items-center gap-2 px-2.5">
      <IconButton
        icon={isModal ? 'x' : 'chevron-left'}
        label={isModal ? t('common.close') : t('common.back')}
        size={26}
        color="onAppBar"
        onPress={closeScreen}
      />
      <AppText
        role="heading"
        variant={title.length > MAX_SHORT_TITLE_LENGTH ? 'sectionTitle' : 'heading'}
        color="onAppBar"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="flex-1 text-center"
      >
        {title}
      </AppText>
      <View className="size-11">{action && <IconButton {...action} size={22} color="onAppBar" />}</View>
    </View>
  );

  return <ScreenFrame appBar={appBar}>{children}</ScreenFrame>;
}
