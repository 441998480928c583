import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactElement, RefCallback } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { INPUT_TEXT_STYLE, MAX_FONT_SCALE } from '@/constants/designTokens';
import { useThemeColors } from '@/contexts/ThemeContext';

export interface BaseTextInputProps extends TextInputProps {
  ref?: RefCallback<Pick<TextInput, 'focus'> | undefined>;
}

/** A themed input without a frame. Inside a sheet it uses the input that moves the sheet above the keyboard. */
export function BaseTextInput({ style, ...inputProps }: BaseTextInputProps): ReactElement {
  const colors = useThemeColors();
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  const Input = isInsideSheet ? BottomSheetTextInput : TextInput;

  return (
    <Input
      placeholderTextColor={colors.foregroundMuted}
      cursorColor={colors.foreground}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[INPUT_TEXT_STYLE, { color: colors.foreground, minWidth: 0 }, style]}
    />
  );
}
