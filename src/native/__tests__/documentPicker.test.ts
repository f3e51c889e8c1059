import { pick } from '@react-native-documents/picker';
import { documentPicker } from '../documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const pickDocument = pick as jest.Mock;

it('appends the document by URI with a default content type', async () => {
  pickDocument.mockResolvedValue([
    { uri: 'content://documents/7', name: 'members.csv', type: null, size: 12 },
  ]);
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append').mockImplementation();

  (await documentPicker.pickSpreadsheet())?.appendToFormData(formData, 'file');

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'content://documents/7',
    name: 'members.csv',
    type: 'application/octet-stream',
  });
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
