import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/designTokens';
import type { IconName } from '@/constants/iconName';
import { useThemeColors } from '@/contexts/ThemeContext';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactElement {
  const colors = useThemeColors();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
