import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { useDependencies } from '@/contexts/DependenciesContext';
import type { Business } from '@/domain/business';

export function BusinessAvatar({ business, size }: { business: Business; size?: 'small' }): ReactElement {
  const { fileStore } = useDependencies();
  return (
    <Avatar
      name={business.name}
      imageUri={business.logoUri && fileStore.getDocumentUri(business.logoUri)}
      size={size}
    />
  );
}
