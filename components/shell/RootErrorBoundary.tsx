import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { i18n } from '@/translation/i18n';

import { BrandScreen } from './BrandScreen';
import { ThemeRoot } from './ThemeRoot';

/** Replaces the whole root layout after a render error, so it mounts its own `ThemeRoot`. */
export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ThemeRoot>
      <BrandScreen>
        <ErrorState title={i18n.t('errors.crash.title')} message={i18n.t('errors.crash.message')} onRetry={retry} />
      </BrandScreen>
    </ThemeRoot>
  );
}
