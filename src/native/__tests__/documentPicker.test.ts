import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { documentPicker } from '../documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const pickDocument = pick as jest.Mock;
const copyDocument = keepLocalCopy as jest.Mock;

beforeEach(() => {
  pickDocument.mockResolvedValue([
    { uri: 'content://documents/7', name: 'members.csv', type: null, size: 12 },
  ]);
});

it('appends a local copy by URI with a default content type', async () => {
  copyDocument.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/members.csv' },
  ]);
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append').mockImplementation();

  (await documentPicker.pickSpreadsheet())?.appendToFormData(formData, 'file');

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///cache/members.csv',
    name: 'members.csv',
    type: 'application/octet-stream',
  });
});

it('rejects when the document cannot be copied', async () => {
  copyDocument.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(documentPicker.pickSpreadsheet()).rejects.toThrow('ENOSPC');
});

it('returns null when the user cancels', async () => {
  pickDocument.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickSpreadsheet()).toBeNull();
});

it('rethrows any other error', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  pickDocument.mockRejectedValue(error);

  await expect(documentPicker.pickSpreadsheet()).rejects.toBe(error);
});
