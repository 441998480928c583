import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/contexts/ThemeContext';

export function EmptyOrdersIllustration(): ReactElement {
  const colors = useThemeColors();

  return (
    <Svg width={160} height={160} viewBox="0 0 160 160" aria-hidden>
      <Circle cx={80} cy={80} r={78} fill={colors.accentSubtle} />
      <Rect x={32} y={24} width={80} height={108} rx={14} fill={colors.accent} transform="rotate(-8 72 78)" />
      <Rect x={44} y={20} width={84} height={110} rx={13} fill={colors.paper} stroke={colors.ink} strokeWidth={3} />
      <Path d="M60 46h28" stroke={colors.ink} strokeWidth={6} strokeLinecap="round" />
      <Path d="M60 68h52M60 84h52M60 100h30" stroke={colors.paperLine} strokeWidth={6} strokeLinecap="round" />
      <Circle cx={126} cy={122} r={20} fill={colors.emphasis} />
      <Path d="M117 122h18M126 113v18" stroke={colors.onEmphasis} strokeWidth={4} strokeLinecap="round" />
    </Svg>
  );
}
