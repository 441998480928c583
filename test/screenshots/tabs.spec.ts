import { captureScenes } from './captureScenes';
import { getControl, pressButtons, selectTab } from '../browser/previewPage';

const dataSets = ['cafe'];

function selectCustomRange(startDate, endDate) {
  return async (page) => {
    await getControl(page, 'Custom', 'radio').click();
    for (const [label, date] of [
      [/^From,/, startDate],
      [/^To,/, endDate],
    ]) {
      await pressButtons(page, label);
      await page.getByLabel('Date', { exact: true }).fill(date);
      await pressButtons(page, 'Use this date');
    }
  };
}

captureScenes([
  { name: 'business-switcher', prepare: (page) => pressButtons(page, /^Switch business/) },
  {
    name: 'business-delete',
    prepare: (page) => pressButtons(page, /^Switch business/, /^Options for Juniper/, 'Delete'),
  },
  { name: 'business-form', prepare: (page) => pressButtons(page, /^Switch business/, /^Options for Juniper/, 'Edit') },
  { name: 'contacts', path: '/contacts' },
  { name: 'contacts-recipients', path: '/contacts', dataSets, prepare: (page) => selectTab(page, 'Recipients') },
  { name: 'contacts-loading', path: '/contacts', condition: 'lists-pending', dataSets },
  {
    name: 'contacts-no-results',
    path: '/contacts',
    dataSets,
    prepare: (page) => page.getByRole('searchbox').fill('Quarry'),
  },
  {
    name: 'contacts-denied',
    path: '/contacts',
    condition: 'contacts-denied',
    dataSets,
    prepare: (page) => pressButtons(page, 'Add', 'Import from phone contacts'),
  },
  { name: 'vendor', path: '/vendors/vendor-1' },
  { name: 'vendor-form', path: '/vendors/vendor-1', prepare: (page) => pressButtons(page, 'Edit vendor') },
  { name: 'reports', path: '/reports', height: 2150 },
  { name: 'reports-loading', path: '/reports', condition: 'lists-pending', dataSets },
  { name: 'reports-error', path: '/reports', condition: 'lists-fail', dataSets },
  { name: 'reports-one-order', path: '/reports', dataSets, prepare: selectCustomRange('2027-01-08', '2027-01-08') },
  { name: 'reports-only-canceled', path: '/reports', dataSets, prepare: selectCustomRange('2026-12-24', '2026-12-24') },
  {
    name: 'reports-one-year',
    path: '/reports',
    dataSets: ['generated'],
    prepare: selectCustomRange('2026-01-01', '2026-12-31'),
  },
  {
    name: 'reports-five-years',
    path: '/reports',
    dataSets: ['generated'],
    prepare: selectCustomRange('2022-02-01', '2027-01-31'),
  },
  { name: 'settings', path: '/settings', height: 1500 },
  { name: 'settings-numbering', path: '/settings', prepare: (page) => pressButtons(page, /^Numbering/) },
  { name: 'settings-terms', path: '/settings', dataSets, prepare: (page) => pressButtons(page, /^Default terms/) },
  { name: 'settings-paper', path: '/settings', dataSets, prepare: (page) => pressButtons(page, /^Paper size/) },
]);
