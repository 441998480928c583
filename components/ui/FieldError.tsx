import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/domain/limits';
import { validationErrorCodeSchema } from '@/domain/validation';

import { AppText } from './AppText';

/** Translates a `ValidationErrorCode`, which zod and react-hook-form pass on as a plain string. */
export function FieldError({ errorCode }: { errorCode: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (!errorCode) {
    return null;
  }

  return (
    <AppText role="alert" aria-live="polite" variant="caption" weight="medium" color="danger" className="px-0.5">
      {t(`validation.${validationErrorCodeSchema.parse(errorCode)}`, { replace: LIMITS })}
    </AppText>
  );
}
