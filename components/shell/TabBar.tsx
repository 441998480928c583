import { clsx } from 'clsx';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/iconName';
import { useOpenOrderEditor } from '@/hooks/useOpenOrderEditor';

const TABS = [
  { routeName: 'index', icon: 'file-text', labelKey: 'orders.title' },
  { routeName: 'contacts', icon: 'users', labelKey: 'contacts.title' },
  { routeName: 'reports', icon: 'pie-chart', labelKey: 'reports.title' },
  { routeName: 'settings', icon: 'settings', labelKey: 'settings.title' },
] as const;

const MIN_BOTTOM_PADDING = 8;
const MAX_LABEL_FONT_SCALE = 1.08;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const openOrderEditor = useOpenOrderEditor();

  const tabs = TABS.map(({ routeName, icon, labelKey }) => (
    <Tab
      key={routeName}
      icon={icon}
      label={t(labelKey)}
      isSelected={state.routes[state.index]?.name === routeName}
      onPress={() => navigation.navigate(routeName)}
    />
  ));

  // The container overlaps the screen, so that the raised button lies inside its bounds and receives touches.
  return (
    <View pointerEvents="box-none" className="-mt-11 pt-5">
      <View
        role="tablist"
        className="flex-row rounded-t-sheet bg-appBar px-1"
        style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
      >
        {tabs.slice(0, 2)}
        <View className="w-16" />
        {tabs.slice(2)}
      </View>
      <Pressable
        role="button"
        aria-label={t('editor.newTitle')}
        onPress={() => openOrderEditor.run({})}
        className="absolute top-0 size-16 items-center justify-center self-center rounded-full border-4 border-appBar bg-emphasis active:opacity-80"
      >
        <Icon name="plus" size={28} color="onEmphasis" />
      </Pressable>
    </View>
  );
}

interface TabProps {
  icon: IconName;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ icon, label, isSelected, onPress }: TabProps): ReactElement {
  const color = isSelected ? 'onAppBar' : 'onAppBarMuted';

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center pt-1.5 active:opacity-60"
    >
      <View className={clsx('mb-1.5 h-[3px] w-6 rounded-full bg-onAppBar', !isSelected && 'opacity-0')} />
      <Icon name={icon} size={23} color={color} />
      <AppText
        variant="micro"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        numberOfLines={1}
        className="mt-0.5"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
