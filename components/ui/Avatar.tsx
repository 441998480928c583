import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { LIGHT_COLORS, RADII } from '@/constants/designTokens';

import { AppText } from './AppText';

const SIZES = {
  small: { side: 30, borderRadius: 15, textVariant: 'micro' },
  tile: { side: 40, borderRadius: 12, textVariant: 'body' },
  medium: { side: 44, borderRadius: RADII.input, textVariant: 'body' },
  large: { side: 64, borderRadius: RADII.card, textVariant: 'title' },
} as const;

interface AvatarProps {
  name: string;
  imageUri?: string | null;
  size?: keyof typeof SIZES;
}

/** Shows the image, or the initials of `name` when there is no image or it fails to load. */
export function Avatar({ name, imageUri, size = 'medium' }: AvatarProps): ReactElement {
  const [failedUri, setFailedUri] = useState<string>();
  const { side, borderRadius, textVariant } = SIZES[size];

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden bg-accentSubtle"
      style={{ width: side, height: side, borderRadius }}
    >
      {imageUri && imageUri !== failedUri ? (
        <Image
          source={imageUri}
          onError={() => setFailedUri(imageUri)}
          style={{ width: side, height: side, backgroundColor: LIGHT_COLORS.paper }}
        />
      ) : (
        <AppText variant={textVariant} weight="bold" allowFontScaling={false}>
          {getInitials(name)}
        </AppText>
      )}
    </View>
  );
}

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => /[\p{Letter}\p{Number}]/u.exec(word) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}
