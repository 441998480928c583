import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { expoContactPicker } from '../adapters/expoContactPicker';
import { expoDocumentPicker } from '../adapters/expoDocumentPicker';
import { expoImagePicker } from '../adapters/expoImagePicker';

jest.mock('expo-contacts/legacy', () => ({ presentContactPickerAsync: jest.fn(), requestPermissionsAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

describe('expoImagePicker', () => {
  beforeEach(() => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  });

  it('reports a denied permission', async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await expoImagePicker.pickImages(1)).toEqual({ status: 'denied' });
  });

  it('reports a cancellation', async () => {
    expect(await expoImagePicker.pickImages(1)).toEqual({ status: 'canceled' });
  });

  it('requests compatible files up to the limit', async () => {
    await expoImagePicker.pickImages(3);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: 3,
      preferredAssetRepresentationMode: 'compatible',
    });
  });

  it('names an unnamed photo after its file', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///cache/a.jpg', fileName: null }],
    });

    expect(await expoImagePicker.pickImages(1)).toMatchObject({ status: 'picked', value: [{ name: 'a.jpg' }] });
  });
});

describe('expoDocumentPicker', () => {
  it('picks a file of unknown size and type without copying it', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'content://a', name: 'Quote' }] });

    expect(await expoDocumentPicker.pickDocument()).toEqual({
      uri: 'content://a',
      name: 'Quote',
      mimeType: 'application/octet-stream',
      sizeBytes: null,
    });
    expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
  });

  it('reports a cancellation', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await expoDocumentPicker.pickDocument()).toBeNull();
  });
});

describe('expoContactPicker', () => {
  beforeEach(() => requestPermissionsAsync.mockResolvedValue({ granted: true }));

  it('reports a denied permission', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await expoContactPicker.pickContact()).toEqual({ status: 'denied' });
  });

  it('reports a cancellation', async () => {
    presentContactPickerAsync.mockResolvedValue(null);

    expect(await expoContactPicker.pickContact()).toEqual({ status: 'canceled' });
  });

  it.each([
    [
      { company: 'Millstone', firstName: 'Sales', lastName: 'Desk' },
      { name: 'Millstone', contactPerson: 'Sales Desk' },
    ],
    [
      { firstName: 'Sales', lastName: 'Desk' },
      { name: 'Sales Desk', contactPerson: '' },
    ],
    [
      { addresses: [{ street: '9 Mill Road', city: 'Portland', postalCode: '97204' }] },
      { address: '9 Mill Road\nPortland 97204' },
    ],
    [
      { emails: [{ email: 'a@example.com' }], phoneNumbers: [{ number: '0503' }] },
      { email: 'a@example.com', phone: '0503' },
    ],
  ])('converts %j', async (contact, expected) => {
    presentContactPickerAsync.mockResolvedValue(contact);

    expect(await expoContactPicker.pickContact()).toMatchObject({ status: 'picked', value: expected });
  });
});
