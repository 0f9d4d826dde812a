import { launchImageLibrary } from 'react-native-image-picker';
import { createPhotoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

function pickPhoto(response) {
  launchImageLibrary.mockResolvedValueOnce(response);
  return createPhotoPicker().pickPhoto();
}

test('returns the photo as a FormData file part', async () => {
  const uri = 'file:///cache/a.jpg';
  const asset = { uri, type: 'image/jpeg', fileName: 'a.jpg', fileSize: 12 };

  expect(await pickPhoto({ assets: [asset] })).toEqual({
    name: 'a.jpg',
    size: 12,
    formValue: { uri, name: 'a.jpg', type: 'image/jpeg' },
  });
});

test('returns null when the user cancels', async () => {
  expect(await pickPhoto({ didCancel: true })).toBeNull();
});

test('rejects when the picker reports an errorCode', async () => {
  await expect(pickPhoto({ errorCode: 'others' })).rejects.toThrow('others');
});
