import { useNavigation } from 'expo-router';
import { CommonActions, useNavigationState, usePreventRemove } from 'expo-router/react-navigation';
import sumBy from 'lodash/sumBy';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ConfirmationAnswer, useConfirmation } from '@/contexts/ConfirmationContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useToast } from '@/contexts/ToastContext';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { restoreBackup } from '@/services/backup/restoreBackup';
import type { ValidatedBackup } from '@/services/backup/validateBackup';
import type { BusinessSummary } from '@/services/business/listBusinessSummaries';
import { api } from '@/store/api';
import { useAppDispatch } from '@/store/storeHooks';

import { type TaskProgress, useCancelableTask } from './useCancelableTask';

const APP_ROUTE_NAME = '(app)';

interface BackupRestore extends AsyncAction<[currentBusinesses: BusinessSummary[]]> {
  progress: TaskProgress | null;
}

/** Asks before it replaces any business, restores `backup`, and opens Orders. */
export function useBackupRestore(backup: ValidatedBackup): BackupRestore {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { progress, runTask } = useCancelableTask();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [isRestored, setIsRestored] = useState(false);
  const hasAppRoute = useNavigationState(({ routeNames }) => routeNames.includes(APP_ROUTE_NAME));

  // An edit on another screen would be lost when the restore commits.
  usePreventRemove(progress !== null, () => progress?.cancel());

  // Every screen mounts anew, as at a start. On the first run, the route exists only once a business has loaded.
  useEffect(() => {
    if (isRestored && hasAppRoute) {
      // A partial state would make the navigator apply its parent's parameters again, which can reopen this screen.
      navigation.dispatch((state) => CommonActions.reset({ ...state, index: 0, routes: [{ name: APP_ROUTE_NAME }] }));
    }
  }, [isRestored, hasAppRoute, navigation]);

  function askWhetherToReplace(businesses: BusinessSummary[]): Promise<ConfirmationAnswer> {
    return requestConfirmation({
      icon: 'rotate-ccw',
      title: t('backup.restore.question'),
      message: t('backup.restore.questionMessage', {
        businesses: t('backup.restore.businessCount', { count: businesses.length }),
        orders: t('orders.count', { count: sumBy(businesses, 'orderCount') }),
      }),
      confirmLabel: t('backup.restore.confirm'),
      declineLabel: t('common.keep'),
      isDestructive: true,
    });
  }

  const restore = useAsyncAction(t('backup.restore.failed'), async (currentBusinesses: BusinessSummary[]) => {
    if (currentBusinesses.length > 0 && (await askWhetherToReplace(currentBusinesses)) !== 'confirmed') {
      return;
    }
    if ((await runTask((options) => restoreBackup(dependencies, backup, options))) === 'canceled') {
      return;
    }

    dispatch(api.util.resetApiState());
    showToast(t('backup.restore.done'));
    setIsRestored(true);
  });

  return { run: restore.run, isRunning: restore.isRunning || isRestored, progress };
}
