import { createContext } from 'react';

import type { IconName } from '@/constants/iconName';

import { useRequiredContext } from './useRequiredContext';

export interface ConfirmationRequest {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  /** Without it, the dialog has one button. */
  declineLabel?: string;
  /** Makes declining the prominent choice. */
  isDestructive?: boolean;
}

/** `dismissed` means that the dialog closed without an answer, by a tap outside it or by Android back. */
export type ConfirmationAnswer = 'confirmed' | 'declined' | 'dismissed';

export type RequestConfirmation = (request: ConfirmationRequest) => Promise<ConfirmationAnswer>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}
