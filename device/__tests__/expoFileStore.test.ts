import { Directory, File } from 'expo-file-system';

import { expoFileStore } from '../adapters/expoFileStore';

jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  Directory: jest.fn(),
  FileMode: jest.requireActual('expo-file-system').FileMode,
  Paths: {
    document: 'file:///documents',
    cache: 'file:///cache',
    availableDiskSpace: 4096,
    join: (...parts: string[]) => parts.join('/'),
  },
}));

const URI = 'file:///documents/attachments/a.pdf';
const BYTES = Uint8Array.of(1, 2, 3, 4);

function mockFile(overrides = {}) {
  const handle = {
    offset: 0,
    readBytes: (length: number) => BYTES.slice(handle.offset, handle.offset + length),
    writeBytes: jest.fn(),
    close: jest.fn(),
  };
  const file = {
    exists: true,
    size: 4,
    parentDirectory: { create: jest.fn() },
    open: jest.fn(() => handle),
    create: jest.fn(),
    write: jest.fn(),
    delete: jest.fn(),
    ...overrides,
  };
  jest.mocked(File).mockImplementation(() => file);
  return { file, handle };
}

function mockDirectory(exists: boolean) {
  const directory = { exists, info: () => ({ files: ['a.pdf'] }), delete: jest.fn() };
  jest.mocked(Directory).mockImplementation(() => directory);
  return directory;
}

it('resolves a stored file in the document directory', () => {
  expect(expoFileStore.getDocumentUri('attachments/a.pdf')).toBe(URI);
});

it('resolves a temporary file in the cache directory', () => {
  expect(expoFileStore.getCacheUri('exports')).toBe('file:///cache/exports');
});

it.each([
  [true, 4],
  [false, null],
])('with exists=%s, reports the size %s', async (exists, expectedSize) => {
  mockFile({ exists });

  expect(await expoFileStore.getSizeBytes(URI)).toBe(expectedSize);
});

it('creates the parent directories of a written file', async () => {
  const { file } = mockFile();

  await expoFileStore.writeBytes(URI, BYTES);

  expect(file.parentDirectory.create).toHaveBeenCalledWith({ intermediates: true, idempotent: true });
  expect(file.write).toHaveBeenCalledWith(BYTES);
});

it('rejects when the asynchronous copy fails', async () => {
  mockFile({ copy: () => Promise.reject(new Error('ENOSPC')) });

  await expect(expoFileStore.copyFile('content://provider/1', URI)).rejects.toThrow('ENOSPC');
});

it('reads the source as a stream when the copy is empty', async () => {
  const { file } = mockFile({ size: 0, copy: jest.fn(), bytes: async () => BYTES });

  await expoFileStore.copyFile('content://provider/1', URI);

  expect(file.write).toHaveBeenCalledWith(BYTES);
});

it('reads a range from its offset', async () => {
  mockFile();

  expect(await expoFileStore.readRange(URI, 1, 2)).toEqual(Uint8Array.of(2, 3));
});

it('closes the handle after reading a range', async () => {
  const { handle } = mockFile();

  await expoFileStore.readRange(URI, 1, 2);

  expect(handle.close).toHaveBeenCalledTimes(1);
});

it('appends through a handle in append mode', async () => {
  const { file, handle } = mockFile();

  await expoFileStore.appendBytes(URI, BYTES);

  expect(file.open).toHaveBeenCalledWith('wa');
  expect(handle.writeBytes).toHaveBeenCalledWith(BYTES);
});

it('closes the handle when appending fails', async () => {
  const { handle } = mockFile();
  handle.writeBytes.mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await expect(expoFileStore.appendBytes(URI, BYTES)).rejects.toThrow('ENOSPC');

  expect(handle.close).toHaveBeenCalledTimes(1);
});

describe.each([
  { exists: true, createCount: 0, deleteCount: 1, names: ['a.pdf'] },
  { exists: false, createCount: 1, deleteCount: 0, names: [] },
])('with exists=$exists', ({ exists, createCount, deleteCount, names }) => {
  it('creates only a missing file before appending', async () => {
    const { file } = mockFile({ exists });

    await expoFileStore.appendBytes(URI, BYTES);

    expect(file.create).toHaveBeenCalledTimes(createCount);
  });

  it('deletes only an existing file', async () => {
    const { file } = mockFile({ exists });

    await expoFileStore.deleteFile(URI);

    expect(file.delete).toHaveBeenCalledTimes(deleteCount);
  });

  it('deletes only an existing directory', async () => {
    const directory = mockDirectory(exists);

    await expoFileStore.deleteDirectory('file:///cache/exports');

    expect(directory.delete).toHaveBeenCalledTimes(deleteCount);
  });

  it('lists only an existing directory', async () => {
    mockDirectory(exists);

    expect(await expoFileStore.listDirectory('file:///documents/attachments')).toEqual(names);
  });
});

it('reports the available disk space', async () => {
  expect(await expoFileStore.getFreeSpaceBytes()).toBe(4096);
});
