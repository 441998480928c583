import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** A text button at the end of the title row. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View>
      <View className="min-h-11 flex-row items-center justify-between gap-3 px-0.5">
        <AppText role="heading" variant="sectionTitle" className="shrink">
          {title}
        </AppText>
        {action}
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}
