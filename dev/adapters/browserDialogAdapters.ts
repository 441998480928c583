import type { ContactPicker } from '@/device/ContactPicker';
import type { MailComposer } from '@/device/MailComposer';
import type { UrlLauncher } from '@/device/UrlLauncher';

import { createDownloadLink, showBrowserDialog } from './showBrowserDialog';

const PHONE_CONTACT = {
  name: 'Harbor Linen Service',
  contactPerson: 'Front office',
  email: 'office@harborlinen.example',
  phone: '+1 503 555 0133',
  address: '12 Dock Street\nPortland OR 97209',
};

export const browserMailComposer: MailComposer = {
  isAvailable: async () => true,

  async composeMessage({ recipient, subject, body, attachmentUris }) {
    const links = await Promise.all(attachmentUris.map(createDownloadLink));
    const answer = await showBrowserDialog(
      [`To: ${recipient}\nSubject: ${subject}\n\n${body}\n`, ...links],
      ['Cancel', 'Send message'],
    );
    return answer === 'Send message' ? 'sent' : 'notSent';
  },
};

export const browserContactPicker: ContactPicker = {
  async pickContact() {
    const answer = await showBrowserDialog(['Phone contacts'], ['Cancel', PHONE_CONTACT.name]);
    return answer === PHONE_CONTACT.name ? { status: 'picked', value: PHONE_CONTACT } : { status: 'canceled' };
  },
};

export const browserUrlLauncher: UrlLauncher = {
  async openUrl(url) {
    await showBrowserDialog([`A phone opens ${url}`], ['Close']);
  },

  async openAppSettings() {
    await showBrowserDialog(["A phone opens Orderleaf's page in the system settings."], ['Close']);
  },
};
