import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface FieldFrameProps {
  label: string;
  errorCode?: string;
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, border and error that every field has. */
export function FieldFrame({ label, errorCode, isFocused = false, children }: FieldFrameProps): ReactElement {
  const highlightClass = errorCode ? 'border-danger' : 'border-foreground';
  const isHighlighted = isFocused || Boolean(errorCode);

  return (
    <View className="gap-1">
      <AppText aria-hidden variant="caption" weight="semibold" color="foregroundMuted" className="px-0.5">
        {label}
      </AppText>
      <View
        className={clsx(
          'flex-row items-center rounded-input bg-surface',
          // The padding makes up for the thinner border, so that the content does not move on focus.
          isHighlighted ? ['border-2', highlightClass] : 'border border-inputBorder p-px',
        )}
      >
        {children}
      </View>
      <FieldError errorCode={errorCode} />
    </View>
  );
}
