import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import { photoLibrary } from '../photoLibrary';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: async () => '/9j/transcoded',
  unlink: jest.fn(),
}));

const launchPicker = jest.mocked(launchImageLibrary);

it('returns a JPEG as picked', async () => {
  launchPicker.mockResolvedValue({
    assets: [{ uri: 'file:///cache/a.jpg', base64: '/9j/picked' }],
  });

  expect(await photoLibrary.pickPhoto()).toBe('/9j/picked');
});

it('transcodes another format to a JPEG of at most 1024 pixels', async () => {
  launchPicker.mockResolvedValue({
    assets: [{ uri: 'file:///cache/a.gif', base64: 'R0lGOD' }],
  });
  const resizeAsync = jest.fn().mockResolvedValue({
    saveToTemporaryFileAsync: async () => '/cache/a.jpg',
  });
  (Images.loadFromFileAsync as jest.Mock).mockResolvedValue({
    width: 3000,
    height: 4000,
    resizeAsync,
  });

  expect(await photoLibrary.pickPhoto()).toBe('/9j/transcoded');
  expect(resizeAsync).toHaveBeenCalledWith(768, 1024);
});

it('returns null when the user cancels', async () => {
  launchPicker.mockResolvedValue({ didCancel: true });

  expect(await photoLibrary.pickPhoto()).toBeNull();
});

it('rejects when the picker reports an error', async () => {
  launchPicker.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(photoLibrary.pickPhoto()).rejects.toThrow(
    'Unsupported file type',
  );
});
