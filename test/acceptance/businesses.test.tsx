import { screen } from 'expo-router/testing-library';

import { buildBusiness, buildContact, buildOrder } from '../builders';
import { createInMemoryDatabase } from '../database/createInMemoryDatabase';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { readSettings } from '../seedDependencies';
import {
  fillFields,
  getMenuOptions,
  pressButtons,
  pressControl,
  renderApp,
  restartApp,
  selectMenuOption,
  startApp,
} from './appDriver';

const EMPTY_ORDERS_TEXT = 'No purchase orders yet. Tap + to create one.';

describe('first run', () => {
  it('opens the empty order list after the business is saved', async () => {
    await renderApp(createFakeDependencies());

    await fillFields({ 'Business name': 'Juniper Café' });
    await pressButtons('Save and continue');

    expect(screen.getByText(EMPTY_ORDERS_TEXT)).toBeOnTheScreen();
  });

  it('requires a business name', async () => {
    await renderApp(createFakeDependencies());

    await pressButtons('Save and continue');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('shows the format sample in the currency that was picked by name', async () => {
    await renderApp(createFakeDependencies());

    await pressButtons('Currency, USD');
    await fillFields({ 'Search code or name': 'sterling' });
    await pressControl('radio', /GBP/);

    expect(screen.getByText('£1,234.50')).toBeOnTheScreen();
  });

  it('offers the system settings when the photo permission is denied', async () => {
    const dependencies = createFakeDependencies({ imagePicker: { pickImages: async () => ({ status: 'denied' }) } });
    await renderApp(dependencies);

    await pressButtons('Add your logo', 'Open Settings');

    expect(dependencies.output.openedUris).toEqual(['app-settings:']);
  });

  it('stores the picked logo with the business', async () => {
    const pickImages = async () => ({ status: 'picked', value: [{ uri: 'file:///photo.jpg' }] });
    const dependencies = createFakeDependencies({ imagePicker: { pickImages } });
    await dependencies.fileStore.writeBytes('file:///photo.jpg', new Uint8Array(1));
    await renderApp(dependencies);

    await fillFields({ 'Business name': 'Juniper Café' });
    await pressButtons('Add your logo', 'Save and continue');

    const [business] = await dependencies.database.read(({ businesses }) => businesses.list());
    expect(dependencies.fileStore.listStoredFileUris()).toEqual([business.logoUri]);
  });
});

describe('startup', () => {
  it('opens the database on a retry after a failure', async () => {
    const database = createInMemoryDatabase();
    jest.spyOn(database, 'open').mockRejectedValueOnce(new Error('unable to open database file'));
    await renderApp(createFakeDependencies({ database }));

    await pressButtons('Try again');

    expect(screen.getByText('Set up your business')).toBeOnTheScreen();
  });

  it('asks for an update when the database is newer than the app', async () => {
    await renderApp(
      createFakeDependencies({ database: { ...createInMemoryDatabase(), open: async () => 'newerThanApp' } }),
    );

    expect(screen.getByText('Update Orderleaf')).toBeOnTheScreen();
  });

  it('shows the not-found screen for an unknown link', async () => {
    await startApp('/missing');

    expect(screen.getByText("This page doesn't exist")).toBeOnTheScreen();
  });
});

describe('several businesses', () => {
  const businesses = [buildBusiness(), buildBusiness({ id: 'business-2', name: 'Alder Catering' })];
  const seed = { businesses, orders: [buildOrder(), buildOrder()] };

  async function switchToSecondBusiness() {
    await pressButtons(/^Switch business/);
    await pressControl('radio', /^Alder Catering/);
  }

  it.each([
    ['/', EMPTY_ORDERS_TEXT],
    ['/reports', 'No data for this period.'],
    ['/contacts', 'No vendors yet'],
  ])("shows none of another business's records at %s", async (url, expectedText) => {
    await startApp(url, seed);

    await switchToSecondBusiness();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the active business after a restart', async () => {
    const dependencies = await startApp('/', seed);
    await switchToSecondBusiness();

    await restartApp(dependencies);

    expect(screen.getByRole('button', { name: 'Switch business, Alder Catering' })).toBeOnTheScreen();
  });

  it("does not open another business's order from a link", async () => {
    const contacts = [buildContact({ businessId: 'business-2' })];
    await startApp('/orders/order-1', {
      businesses,
      contacts,
      orders: [buildOrder({ id: 'order-1', businessId: 'business-2' })],
    });

    expect(screen.getByText("This page doesn't exist")).toBeOnTheScreen();
  });

  it('activates a business that was just added', async () => {
    await startApp();

    await pressButtons(/^Switch business/, 'Add business');
    await fillFields({ 'Business name': 'Fern Florist' });
    await pressButtons('Save business');

    expect(screen.getByRole('button', { name: 'Switch business, Fern Florist' })).toBeOnTheScreen();
  });

  it('states the order count before deleting a business', async () => {
    await startApp('/', seed);

    await pressButtons(/^Switch business/, 'Options for Juniper Café');
    await selectMenuOption('Delete');

    expect(screen.getByText(/Its 2 orders will be removed/)).toBeOnTheScreen();
  });

  it('activates another business when the active one is deleted', async () => {
    await startApp('/', seed);

    await pressButtons(/^Switch business/, 'Options for Juniper Café');
    await selectMenuOption('Delete');
    await pressButtons('Delete');

    expect(screen.getByRole('button', { name: 'Switch business, Alder Catering' })).toBeOnTheScreen();
  });

  it('does not offer to delete the last business', async () => {
    await startApp();

    await pressButtons(/^Switch business/, 'Options for Juniper Café');

    expect(getMenuOptions()).toEqual(['Edit', 'Cancel']);
  });
});

describe('settings', () => {
  it('numbers the next order with the saved prefix and counter', async () => {
    await startApp('/settings');

    await pressButtons(/^Numbering/);
    await fillFields({ Prefix: 'JC/', 'Next number': '250' });
    await pressButtons('Save', 'New order');

    expect(screen.getByLabelText('Order number')).toHaveDisplayValue('JC/0250');
  });

  it('updates the number sample while typing', async () => {
    await startApp('/numbering');

    await fillFields({ Prefix: 'JC/' });

    expect(screen.getByText('JC/0001')).toBeOnTheScreen();
  });

  it('starts a new order with the default terms', async () => {
    await startApp('/settings');

    await pressButtons(/^Default terms/);
    await fillFields({ 'Terms and conditions': 'Net 30' });
    await pressButtons('Save', 'New order');

    expect(screen.getByLabelText('Terms and conditions')).toHaveDisplayValue('Net 30');
  });

  it('starts a new order with the default template', async () => {
    await startApp('/settings');

    await pressControl('radio', 'Compact');
    await pressButtons('New order');

    expect(screen.getByRole('button', { name: 'Template, Compact' })).toBeOnTheScreen();
  });

  it('saves the paper size', async () => {
    const dependencies = await startApp('/settings');

    await pressButtons(/^Paper size/);
    await pressControl('radio', /^Letter/);

    expect(await readSettings(dependencies)).toMatchObject({ paperSize: 'letter' });
  });

  it('applies a changed decimal separator to the order list', async () => {
    await startApp('/settings', { orders: [buildOrder()] });

    await pressButtons(/^Currency format/);
    await pressControl('tab', 'Decimal comma');
    await pressControl('tab', 'Orders');

    expect(screen.getByText('$10,00')).toBeOnTheScreen();
  });

  it('says on the watermark row that there is no logo', async () => {
    await startApp('/settings');

    expect(screen.getByRole('switch', { name: 'Logo watermark, This business has no logo yet' })).toBeOnTheScreen();
  });
});
