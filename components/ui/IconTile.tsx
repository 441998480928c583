import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/iconName';

import { Icon } from './Icon';
import { Spinner } from './Spinner';

interface IconTileProps {
  icon: IconName;
  isLarge?: boolean;
  isLoading?: boolean;
}

export function IconTile({ icon, isLarge = false, isLoading = false }: IconTileProps): ReactElement {
  return (
    <View
      className={clsx(
        'items-center justify-center bg-accentSubtle',
        isLarge ? 'size-12 rounded-2xl' : 'size-10 rounded-xl',
      )}
    >
      {isLoading ? <Spinner /> : <Icon name={icon} size={isLarge ? 20 : 18} />}
    </View>
  );
}
