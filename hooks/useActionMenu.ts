import { useActionSheet } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, TEXT_VARIANTS } from '@/constants/designTokens';
import { useThemeColors } from '@/contexts/ThemeContext';

export interface MenuAction {
  label: string;
  onSelect: () => void;
  isDestructive?: boolean;
}

/** Returns a function that shows the platform's action sheet. */
export function useActionMenu(): (title: string, actions: MenuAction[]) => void {
  const { t } = useTranslation();
  const { showActionSheetWithOptions } = useActionSheet();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();

  // iOS draws its own sheet and ignores these styles.
  const androidStyles = {
    destructiveColor: colors.danger,
    titleTextStyle: { ...TEXT_VARIANTS.body, color: colors.foregroundMuted },
    textStyle: { ...TEXT_VARIANTS.label, color: colors.foreground },
    containerStyle: {
      backgroundColor: colors.surface,
      borderColor: colors.divider,
      borderWidth: 1,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      padding: 4,
      paddingBottom: insets.bottom + 8,
    },
  };

  return (title, actions) => {
    Keyboard.dismiss();
    showActionSheetWithOptions(
      {
        ...androidStyles,
        title,
        options: [...actions.map((action) => action.label), t('common.cancel')],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap((action, index) => (action.isDestructive ? [index] : [])),
      },
      (selectedIndex = actions.length) => actions[selectedIndex]?.onSelect(),
    );
  };
}
