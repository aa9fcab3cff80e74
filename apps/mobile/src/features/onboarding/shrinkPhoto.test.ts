import { ImageManipulator } from 'expo-image-manipulator';

import { shrinkPhoto } from './shrinkPhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

it.each([
  [{ width: 4032, height: 3024 }, [[{ width: 1600 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 1600 }]]],
  [{ width: 640, height: 480 }, []],
])('limits the longer side of %p without enlarging it', async (size, expectedResizeCalls) => {
  const image = { ...size, release: jest.fn(), saveAsync: async () => ({ uri: 'small.jpg' }) };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);

  await shrinkPhoto('original.jpg');

  expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
});
