import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import type { MailComposer } from '../MailComposer';

export const expoMailComposer: MailComposer = {
  isAvailable: () => isAvailableAsync(),

  async composeMessage({ recipient, subject, body, attachmentUris }) {
    const { status } = await composeAsync({ recipients: [recipient], subject, body, attachments: attachmentUris });

    // Android reports SENT even after a cancellation.
    if (Platform.OS === 'android') {
      return 'unknown';
    }
    return status === MailComposerStatus.SENT ? 'sent' : 'notSent';
  },
};
