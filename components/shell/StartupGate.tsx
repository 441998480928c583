import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ActiveBusinessContext } from '@/contexts/ActiveBusinessContext';
import { useGetActiveBusinessQuery } from '@/store/businessApi';
import { useDeleteUnusedFilesMutation, useOpenDatabaseQuery } from '@/store/startupApi';

import { BrandScreen } from './BrandScreen';

/** Keeps the splash screen until the database is open and the active business is known. */
export function StartupGate({ children }: { children: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  const databaseQuery = useOpenDatabaseQuery();
  const businessQuery = useGetActiveBusinessQuery(undefined, { skip: databaseQuery.data !== 'ready' });
  const [deleteUnusedFiles] = useDeleteUnusedFilesMutation();

  // A restore resets every query. Keeping the last profile meanwhile keeps the navigator and the toasts mounted.
  const [profile, setProfile] = useState(businessQuery.data);
  if (businessQuery.data !== undefined && businessQuery.data !== profile) {
    setProfile(businessQuery.data);
  }

  const failedQuery = [databaseQuery, businessQuery].find((query) => query.isError);
  const isNewerThanApp = databaseQuery.data === 'newerThanApp';
  const hasStarted = profile !== undefined;
  const hasReloadFailed = businessQuery.data === undefined && failedQuery !== undefined;
  const isSettled = hasStarted || failedQuery !== undefined || isNewerThanApp;

  useEffect(() => {
    if (isSettled) {
      hideSplashScreen();
    }
  }, [isSettled]);

  // A failure costs only space, and the next start tries again.
  useEffect(() => {
    if (hasStarted) {
      void deleteUnusedFiles();
    }
  }, [hasStarted, deleteUnusedFiles]);

  if (hasStarted && !hasReloadFailed) {
    return <ActiveBusinessContext value={profile}>{children}</ActiveBusinessContext>;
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
