import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ActiveBusinessContext } from '@/contexts/ActiveBusinessContext';
import { useGetActiveBusinessQuery } from '@/store/businessApi';
import { useOpenDatabaseQuery } from '@/store/startupApi';

import { BrandScreen } from './BrandScreen';

/** Keeps the splash screen until the database is open and the active business is known. */
export function StartupGate({ children }: { children: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  const databaseQuery = useOpenDatabaseQuery();
  const businessQuery = useGetActiveBusinessQuery(undefined, { skip: databaseQuery.data !== 'ready' });

  const failedQuery = [databaseQuery, businessQuery].find((query) => query.isError);
  const isNewerThanApp = databaseQuery.data === 'newerThanApp';
  const isSettled = businessQuery.data !== undefined || failedQuery !== undefined || isNewerThanApp;

  useEffect(() => {
    if (isSettled) {
      hideSplashScreen();
    }
  }, [isSettled]);

  if (businessQuery.data !== undefined) {
    return <ActiveBusinessContext value={businessQuery.data}>{children}</ActiveBusinessContext>;
  }
  if (!isSettled) {
    return null;
  }

  return (
    <BrandScreen>
      {failedQuery ? (
        <ErrorState
          title={t('errors.databaseFailed.title')}
          message={t('errors.databaseFailed.message')}
          onRetry={failedQuery.refetch}
        />
      ) : (
        <EmptyState
          graphic="download-cloud"
          title={t('errors.databaseNewer.title')}
          message={t('errors.databaseNewer.message')}
        />
      )}
    </BrandScreen>
  );
}
