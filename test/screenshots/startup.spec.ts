import { captureScenes } from './captureScenes';
import { fillFields, pressButtons, selectTab } from '../browser/previewPage';

async function setUpBusiness(page) {
  await fillFields(page, { 'Business name': 'Juniper Café' });
  await pressButtons(page, 'Save and continue');
  await page.getByRole('heading', { name: 'Orders', exact: true }).waitFor();
}

function openEmptyTab(tabName) {
  return async (page) => {
    await setUpBusiness(page);
    await selectTab(page, tabName);
    await page.getByRole('status').waitFor({ state: 'hidden' });
  };
}

captureScenes(
  [
    { name: 'setup' },
    {
      name: 'setup-errors',
      condition: 'photos-denied',
      prepare: (page) => pressButtons(page, 'Add your logo', 'Save and continue'),
    },
    { name: 'setup-currency', prepare: (page) => pressButtons(page, /^Currency,/) },
    { name: 'setup-currency-format', prepare: (page) => pressButtons(page, /^Currency format/) },
    { name: 'setup-date-format', prepare: (page) => pressButtons(page, /^Date format/) },
    { name: 'orders', prepare: openEmptyTab('Orders') },
    { name: 'contacts', prepare: openEmptyTab('Contacts') },
    { name: 'reports', prepare: openEmptyTab('Reports') },
    { name: 'settings', prepare: openEmptyTab('Settings') },
    { name: 'startup-database-failed', condition: 'database-fails' },
    { name: 'startup-database-newer', condition: 'database-newer' },
    { name: 'startup-error-boundary', condition: 'render-fails' },
    { name: 'startup-not-found', path: '/missing' },
  ].map((scene) => ({ ...scene, dataSets: ['empty'] })),
);
