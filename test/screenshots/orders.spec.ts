import { captureScenes } from './captureScenes';
import { getControl, longPressButton, pressButtons } from '../browser/previewPage';

const dataSets = ['cafe'];

captureScenes([
  { name: 'orders' },
  { name: 'orders-loading', condition: 'lists-pending', dataSets },
  { name: 'orders-error', condition: 'lists-fail', dataSets },
  { name: 'orders-no-results', dataSets, prepare: (page) => page.getByRole('searchbox').fill('Quarry') },
  { name: 'orders-menu', hasActionMenu: true, prepare: (page) => longPressButton(page, /PO-0042/) },
  { name: 'detail', path: '/orders/order-1', height: 1400 },
  { name: 'detail-partly-received', path: '/orders/order-2', height: 1800 },
  { name: 'detail-completed', path: '/orders/order-5' },
  {
    name: 'detail-duplicate',
    path: '/orders/order-3',
    async prepare(page) {
      await pressButtons(page, 'Duplicate');
      await getControl(page, /^Change to/).waitFor();
    },
  },
  { name: 'detail-pages', path: '/orders/order-1', prepare: (page) => pressButtons(page, 'Enlarge page 1') },
  { name: 'detail-status', path: '/orders/order-1', dataSets, prepare: (page) => pressButtons(page, /^Change status/) },
  {
    name: 'detail-overdue',
    path: '/orders/order-2',
    dataSets,
    async prepare(page) {
      await pressButtons(page, /^Change status/);
      await getControl(page, 'Pending', 'radio').click();
    },
  },
  { name: 'detail-delete', path: '/orders/order-1', prepare: (page) => pressButtons(page, 'Delete order') },
  {
    name: 'receive-delete',
    path: '/orders/order-2',
    dataSets,
    prepare: (page) => pressButtons(page, /^Delete delivery/),
  },
  { name: 'send', path: '/orders/order-1', prepare: (page) => pressButtons(page, 'Send') },
  { name: 'send-without-email', path: '/orders/order-5', dataSets, prepare: (page) => pressButtons(page, 'Send') },
  {
    name: 'send-no-mail-app',
    path: '/orders/order-1',
    condition: 'no-mail-app',
    dataSets,
    prepare: (page) => pressButtons(page, 'Email'),
  },
  {
    name: 'send-print-failed',
    path: '/orders/order-1',
    condition: 'print-fails',
    dataSets,
    prepare: (page) => pressButtons(page, 'Export PDF'),
  },
  {
    name: 'send-question',
    path: '/orders/order-1',
    dataSets,
    async prepare(page) {
      await pressButtons(page, 'Send', /^Share PDF/);
      await page.getByText('Did you send it?').waitFor();
    },
  },
  {
    name: 'receive',
    path: '/orders/order-1',
    prepare: (page) =>
      pressButtons(page, 'Receive items', /^Add Ethiopia/, /^Add House/, /^Less House/, /^Add Oat/, /^More Oat/),
  },
  {
    name: 'receive-search',
    path: '/orders/order-1',
    dataSets: ['extreme'],
    async prepare(page) {
      await pressButtons(page, 'Receive items');
      await page.getByRole('searchbox').fill('milk oat');
    },
  },
  {
    name: 'receive-completion',
    path: '/orders/order-2',
    prepare: (page) => pressButtons(page, 'Receive items', 'Everything', 'Save delivery'),
  },
]);
