import { ImageManipulator } from 'expo-image-manipulator';

import { expoImageProcessor } from '../adapters/expoImageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png', JPEG: 'jpeg' },
}));

function mockImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///output' }),
  };
  const context = { crop: jest.fn(), resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

it('crops the centered square', async () => {
  const { context } = mockImage(1001, 600);

  await expoImageProcessor.encodeImage('file:///a', { format: 'png', maxPixels: 512, shouldCropToSquare: true });

  expect(context.crop).toHaveBeenCalledWith({ originX: 200, originY: 0, width: 600, height: 600 });
});

it.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [800, 600, []],
])('limits the longer side of a %i × %i image', async (width, height, expectedCalls) => {
  const { context } = mockImage(width, height);

  await expoImageProcessor.encodeImage('file:///a', { format: 'jpeg', maxPixels: 1600 });

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it('releases the native objects when saving fails', async () => {
  const { image, context } = mockImage(10, 10);
  image.saveAsync.mockRejectedValue(new Error('Write failed'));

  await expect(expoImageProcessor.encodeImage('file:///a', { format: 'png', maxPixels: 512 })).rejects.toThrow(
    'Write failed',
  );

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
