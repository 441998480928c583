import { useTranslation } from 'react-i18next';

import { BYTES_PER_MEGABYTE } from '@/domain/limits';

import { useFallbackFormatter } from './useFallbackFormatter';

const BYTES_PER_KILOBYTE = 1024;

export function useFileSizeFormatter(): (sizeBytes: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFallbackFormatter();

  return (sizeBytes) =>
    sizeBytes < BYTES_PER_MEGABYTE
      ? t('orderFiles.attachments.kilobytes', { size: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) })
      : t('orderFiles.attachments.megabytes', { size: formatNumber((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)) });
}
