import { useEffect, useRef, useState } from 'react';

import { CancellationError, type ProgressOptions } from '@/services/backup/progress';

export interface TaskProgress {
  fraction: number;
  cancel: () => void;
}

interface CancelableTask {
  /** Null while no task runs. */
  progress: TaskProgress | null;
  runTask: <Result>(task: (options: ProgressOptions) => Promise<Result>) => Promise<Result | 'canceled'>;
}

/** Tracks the progress of one task at a time, and cancels it when the component unmounts. */
export function useCancelableTask(): CancelableTask {
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask: CancelableTask['runTask'] = async (task) => {
    const controller = new AbortController();
    const onProgress = (fraction: number): void => setProgress({ fraction, cancel: () => controller.abort() });

    controllerRef.current = controller;
    onProgress(0);
    try {
      return await task({ signal: controller.signal, onProgress });
    } catch (error) {
      if (error instanceof CancellationError) {
        return 'canceled';
      }
      throw error;
    } finally {
      setProgress(null);
    }
  };

  return { progress, runTask };
}
