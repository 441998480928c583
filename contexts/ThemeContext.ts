import { createContext, use } from 'react';

import { LIGHT_COLORS, type ThemeColors } from '@/constants/designTokens';

export const ThemeContext = createContext(LIGHT_COLORS);

export function useThemeColors(): ThemeColors {
  return use(ThemeContext);
}
