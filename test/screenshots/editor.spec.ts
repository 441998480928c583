import { captureScenes } from './captureScenes';
import { fillFields, pickFiles, pressButtons, selectTab } from '../browser/previewPage';

const dataSets = ['cafe'];
const OVERSIZED_FILE = { name: 'Catalog.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(12_000_000) };

/** A scene that starts in the editor of the newest order, presses `buttonNames`, and then runs `finish`. */
function createEditorScene(buttonNames, finish) {
  return {
    path: '/orders/order-1',
    async prepare(page) {
      await pressButtons(page, 'Edit', ...buttonNames);
      await finish?.(page);
    },
  };
}

captureScenes([
  { name: 'editor', height: 2400, ...createEditorScene([]) },
  { name: 'editor-new', height: 1900, prepare: (page) => pressButtons(page, 'New order', 'Save') },
  { name: 'editor-vendor-picker', prepare: (page) => pressButtons(page, 'New order', /^Choose a vendor/) },
  { name: 'editor-currency', dataSets, ...createEditorScene([/^Currency/]) },
  { name: 'editor-template', dataSets, ...createEditorScene([/^Template/]) },
  { name: 'editor-date', dataSets, ...createEditorScene([/^Order date/]) },
  { name: 'editor-discount-type', dataSets, ...createEditorScene([/^Discount type/]) },
  { name: 'editor-discard', dataSets, ...createEditorScene(['Remove recipient', 'Close']) },
  { name: 'editor-signature', dataSets, ...createEditorScene(['Sign again']) },
  { name: 'editor-save-failed', condition: 'disk-full', dataSets, ...createEditorScene(['Save']) },
  {
    name: 'editor-attachment-refused',
    dataSets,
    ...createEditorScene(['Add attachment'], (page) => pickFiles(page, 'Choose a file', [OVERSIZED_FILE])),
  },
  {
    name: 'editor-recovery',
    ...createEditorScene(['Remove recipient'], async (page) => {
      await page.waitForTimeout(1000);
      await page.goto('/?bundle=production');
      await page.getByText('Continue your order?').waitFor();
    }),
  },
  { name: 'preview', ...createEditorScene([], (page) => selectTab(page, 'Preview')) },
  ...Object.entries({ 'preview-items': 'Items', 'preview-enlarged': 'Enlarge preview' }).map(([name, buttonName]) => ({
    name,
    ...createEditorScene([], async (page) => {
      await selectTab(page, 'Preview');
      await pressButtons(page, buttonName);
    }),
  })),
  { name: 'item-menu', hasActionMenu: true, dataSets, ...createEditorScene([/^Move or remove House/]) },
  { name: 'item-remove', ...createEditorScene([/^Move or remove House/, 'Remove']) },
  {
    name: 'item-suggestions',
    ...createEditorScene(['Add item'], async (page) => {
      await fillFields(page, { Description: 'Oat', Quantity: '0' });
      await pressButtons(page, 'Done');
    }),
  },
  {
    name: 'item-ambiguous-number',
    dataSets,
    ...createEditorScene(['Add item'], (page) => fillFields(page, { Quantity: '80,000' })),
  },
  {
    name: 'item-rate-change',
    ...createEditorScene([/^House espresso/], (page) => fillFields(page, { Rate: '19.95' })),
  },
  { name: 'item-add-several', ...createEditorScene(['Add several', /^Add House/, /^Add Oat/, /^Add Ethiopia/]) },
  { name: 'item-add-several-no-vendor', dataSets, prepare: (page) => pressButtons(page, 'New order', 'Add several') },
]);
