import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useThemeColors } from '@/contexts/ThemeContext';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_STYLE = { width: 24, height: 24, borderRadius: 12 };
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useThemeColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  const track = (
    <View
      className="w-[50px] rounded-full p-[3px]"
      style={{ backgroundColor: isOn ? colors.emphasis : colors.inputBorder }}
    >
      <Animated.View
        style={[THUMB_STYLE, { backgroundColor: isOn ? colors.onEmphasis : colors.paper }, thumbPosition]}
      />
    </View>
  );

  return <ListRow {...rowProps} role="switch" isChecked={isOn} onPress={() => onChange(!isOn)} trailing={track} />;
}
