import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { createFilePicker } from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const localUri = 'file:///cache/copy';
const { pickFile } = createFilePicker();

test.each([
  [
    'an iOS file',
    { uri: 'file:///inbox/a.csv', name: 'a.csv', type: 'text/csv' },
    { name: 'a.csv', type: 'text/csv' },
  ],
  [
    'an Android document without metadata',
    { uri: 'content://downloads/1', name: null, type: null },
    { name: 'file', type: 'application/octet-stream' },
  ],
])('returns a cached copy of %s', async (_source, pickedDocument, expected) => {
  pick.mockResolvedValueOnce([pickedDocument]);
  keepLocalCopy.mockResolvedValueOnce([{ status: 'success', localUri }]);

  const { formValue } = await pickFile();

  expect(formValue).toEqual({ uri: localUri, ...expected });
});

test('returns null when the user cancels', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await pickFile()).toBeNull();
});

test('rejects when the copy fails', async () => {
  pick.mockResolvedValueOnce([{ uri: 'content://downloads/1' }]);
  keepLocalCopy.mockResolvedValueOnce([
    { status: 'error', copyError: 'ENOSPC' },
  ]);

  await expect(pickFile()).rejects.toThrow('ENOSPC');
});
