import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { type ReactElement, type RefCallback, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { INPUT_TEXT_STYLE, MAX_FONT_SCALE } from '@/constants/designTokens';
import { useThemeColors } from '@/contexts/ThemeContext';

export interface BaseTextInputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: RefCallback<Pick<TextInput, 'focus'> | undefined>;
  onFocusChange?: (isFocused: boolean) => void;
}

/** A themed input without a frame. Inside a sheet it uses the input that moves the sheet above the keyboard. */
export function BaseTextInput({
  style,
  selectTextOnFocus,
  onFocusChange,
  ...inputProps
}: BaseTextInputProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  const Input = isInsideSheet ? BottomSheetTextInput : TextInput;

  function changeFocus(nextIsFocused: boolean): void {
    setIsFocused(nextIsFocused);
    onFocusChange?.(nextIsFocused);
  }

  return (
    <Input
      placeholderTextColor={colors.foregroundMuted}
      cursorColor={colors.foreground}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      // If this stays on, Android selects the text again at the next layout, and the next digit replaces the number.
      selectTextOnFocus={selectTextOnFocus && !isFocused}
      onFocus={() => changeFocus(true)}
      onBlur={() => changeFocus(false)}
      style={[INPUT_TEXT_STYLE, { color: colors.foreground, minWidth: 0 }, style]}
    />
  );
}
