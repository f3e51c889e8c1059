import '../../../test-utils/installNativeFormData';
import { screen, userEvent } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import type { MemberImport } from '../../../api';
import { selectIsOffline } from '../../../store';
import {
  createErrorReply,
  createFakeApi,
  NETWORK_FAILURE,
  pressButton,
  renderScreen,
} from '../../../test-utils';
import type { FakeApi, FakeHandlers } from '../../../test-utils';
import {
  buildMemberImport,
  buildRejectedRow,
} from '../../../test-utils/importFixtures';
import { MemberImportScreen } from '../MemberImportScreen';

const FILE_PART = { uri: 'content://1', name: 'list.csv', type: 'text/csv' };

async function chooseFile(
  reply: FakeHandlers['importMembers'] = buildMemberImport(),
  byteCount = 300,
) {
  const context = await renderScreen(MemberImportScreen, {
    api: createFakeApi({ importMembers: reply }),
  });
  jest
    .mocked(context.services.documentPicker.pickSpreadsheet)
    .mockResolvedValue({
      fileName: FILE_PART.name,
      byteCount,
      appendToFormData: (formData, name) => formData.append(name, FILE_PART),
    });
  await pressButton('Choose a file');
  return context;
}

function chooseFileWith(overrides: Partial<MemberImport>) {
  return chooseFile(buildMemberImport(overrides));
}

/** Returns the parts that React Native would send, by field name. */
function getLastForm(api: FakeApi) {
  const body = api.getRequests('importMembers').at(-1)?.body as FormData;
  const parts = body.getParts() as unknown as Record<string, string>[];
  return Object.fromEntries(
    parts.map(part => [part.fieldName, part.string ?? part]),
  );
}

it('previews the picked file with a multipart dry run', async () => {
  const { api } = await chooseFile();

  expect(await screen.findByText('Meera Nair')).toBeOnTheScreen();
  expect(getLastForm(api)).toEqual({
    branchId: expect.any(String),
    dryRun: 'true',
    file: expect.objectContaining(FILE_PART),
  });
});

it('shows progress while the file is being sent', async () => {
  await chooseFile(() => new Promise(() => {}));

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

it('saves the members after the preview', async () => {
  const { api } = await chooseFile();

  await pressButton('Import 1 member');

  expect(await screen.findByText('1 member imported')).toBeOnTheScreen();
  expect(getLastForm(api).dryRun).toBe('false');
});

it('refuses a file over 10 MB without sending it', async () => {
  const { api } = await chooseFile(undefined, 11 * 1024 * 1024);

  expect(await screen.findByText(/over the limit of 10 MB/)).toBeOnTheScreen();
  expect(api.getRequests('importMembers')).toEqual([]);
});

it('names the cause when the file has a password', async () => {
  await chooseFile(createErrorReply(409, 'import_file_protected'));

  expect(await screen.findByText(/has a password/)).toBeOnTheScreen();
});

it('asks for the date order when the file does not settle it', async () => {
  const { api } = await chooseFileWith({ ambiguousDate: '05/04/2027' });

  await userEvent.press(await screen.findByRole('radio', { name: /4 May/ }));
  await pressButton('Show preview');

  expect(getLastForm(api).dateOrder).toBe('month_first');
});

it('asks for the columns when the phone column is unknown', async () => {
  const { api } = await chooseFileWith({
    hasRequiredFields: false,
    columns: [
      { header: 'Name', sample: 'Meera', field: 'name' },
      { header: 'Móvil', sample: '98765 43210', field: null },
    ],
  });

  await pressButton(/Móvil/);
  await userEvent.press(await screen.findByRole('radio', { name: 'Phone' }));
  await pressButton('Show preview');

  expect(getLastForm(api).mapping).toBe('["name","phone"]');
});

it('offers another file when every row is already in the gym', async () => {
  await chooseFileWith({ createdCount: 0, matchedCount: 4, previewRows: [] });

  expect(
    await screen.findByRole('button', { name: 'Choose another file' }),
  ).toBeOnTheScreen();
});

it('shares the rejected rows of the result', async () => {
  const { services } = await chooseFileWith({
    rejectedRows: [buildRejectedRow()],
  });
  await pressButton('Import 1 member');
  await screen.findByText(/“12345” isn’t a valid phone number/);

  await pressButton('Share as CSV');

  expect(services.fileSharing.shareTextFile).toHaveBeenCalledWith(
    expect.objectContaining({ content: expect.stringContaining('Aarav Nair') }),
  );
});

it('keeps the preview for a retry when the reply is lost', async () => {
  const { api } = await chooseFile();
  await screen.findByText('Meera Nair');
  api.setHandlers({ importMembers: NETWORK_FAILURE });

  await pressButton('Import 1 member');

  expect(await screen.findByText(/nobody is added twice/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 member' })).toBeEnabled();
});

it('stays online after the import times out', async () => {
  const { api, store } = await chooseFile();
  await screen.findByText('Meera Nair');
  api.setHandlers({
    importMembers: () => Promise.reject(new AxiosError('timeout', 'ETIMEDOUT')),
  });
  const onOffline = jest.fn();
  store.subscribe(() => selectIsOffline(store.getState()) && onOffline());

  await pressButton('Import 1 member');
  await screen.findByText(/nobody is added twice/);

  expect(onOffline).not.toHaveBeenCalled();
});
