import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { BusinessSwitcher } from '@/components/business/BusinessSwitcher';
import { AppText } from '@/components/ui/AppText';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/designTokens';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';

interface TabScreenProps {
  title: string;
  children: ReactNode;
}

/** Remounts `children` when the active business changes, so that no filter or result carries over. */
export function TabScreen({ title, children }: TabScreenProps): ReactElement {
  const { business } = useActiveBusiness();

  const appBar = (
    <View className="flex-row items-center justify-between gap-4 px-5">
      <AppText
        role="heading"
        variant="screenTitle"
        color="onAppBar"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="shrink-0"
      >
        {title}
      </AppText>
      <BusinessSwitcher />
    </View>
  );

  return (
    <ScreenFrame appBar={appBar}>
      <Fragment key={business.id}>{children}</Fragment>
    </ScreenFrame>
  );
}
