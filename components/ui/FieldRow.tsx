import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const DEFAULT_MIN_FIELD_WIDTH = 120;

interface FieldRowProps {
  /** The width that each field needs at the normal text size. */
  minFieldWidth?: number;
  children: ReactNode;
}

/** Shows fields side by side, or stacked when the screen is too narrow for the system text size. */
export function FieldRow({ minFieldWidth = DEFAULT_MIN_FIELD_WIDTH, children }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (field) => (
        <View className="shrink grow" style={{ flexBasis: minFieldWidth * fontScale }}>
          {field}
        </View>
      ))}
    </View>
  );
}
