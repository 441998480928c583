// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { backup } from './resources/backup';
import { business } from './resources/business';
import { common } from './resources/common';
import { contacts } from './resources/contacts';
import { documents } from './resources/documents';
import { editor } from './resources/editor';
import { errors } from './resources/errors';
import { lineItems } from './resources/lineItems';
import { orderFiles } from './resources/orderFiles';
import { orders } from './resources/orders';
import { receiving } from './resources/receiving';
import { reports } from './resources/reports';
import { send } from './resources/send';
import { settings } from './resources/settings';
import { spreadsheets } from './resources/spreadsheets';
import { validation } from './resources/validation';

const translation = {
  backup,
  business,
  common,
  contacts,
  documents,
  editor,
  errors,
  lineItems,
  orderFiles,
  orders,
  receiving,
  reports,
  send,
  settings,
  spreadsheets,
  validation,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text literally, and renderPrintHtml escapes what it prints.
  interpolation: { escapeValue: false },
});
