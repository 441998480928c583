import Feather from '@expo/vector-icons/Feather';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme, View } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/designTokens';
import { ThemeContext } from '@/contexts/ThemeContext';
import { i18n } from '@/translation/i18n';

const FONTS = {
  ...Feather.font,
  Inter_400Regular,
  Inter_600SemiBold,
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
};

/** Provides what any screen needs to draw: the fonts, the color variables and the translations. */
export function ThemeRoot({ children }: { children: ReactNode }): ReactElement | null {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const colorVariables = useMemo(() => vars(colors), [colors]);

  // After a font error the app stays usable in the system font.
  if (!areFontsLoaded && !fontError) {
    return null;
  }

  return (
    <I18nextProvider i18n={i18n}>
      <StatusBar style="auto" />
      <View className="flex-1 bg-background" style={colorVariables}>
        <ThemeContext value={colors}>{children}</ThemeContext>
      </View>
    </I18nextProvider>
  );
}
