import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/designTokens';
import { useThemeColors } from '@/contexts/ThemeContext';

interface AppTextProps extends Omit<TextProps, 'style'> {
  variant?: keyof typeof TEXT_VARIANTS;
  /** Overrides the variant's weight. */
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
}

export function AppText({ variant = 'body', weight, color = 'foreground', ...textProps }: AppTextProps): ReactElement {
  const colors = useThemeColors();
  const variantStyle = TEXT_VARIANTS[variant];
  const fontFamily = weight ? FONT_FAMILIES[weight] : variantStyle.fontFamily;

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={{ ...variantStyle, fontFamily, color: colors[color] }}
    />
  );
}
