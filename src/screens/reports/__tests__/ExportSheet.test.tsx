import { screen, waitFor } from '@testing-library/react-native';
import { DownloadError } from '../../../services';
import {
  createFakeApi,
  pressButton,
  renderWithProviders,
  TEST_TOKENS,
} from '../../../test-utils';
import { ExportSheet } from '../ExportSheet';

const SUMMARY = { fileName: 'revenue.csv', rowCount: 5, total: '810.50' };

async function renderSheet(summary = SUMMARY) {
  const context = await renderWithProviders(
    <ExportSheet
      initialKind="revenue"
      filter={{ from: '2027-01-01', to: '2027-01-31' }}
      onClose={jest.fn()}
    />,
    {
      api: createFakeApi({
        getExportSummary: summary,
        refreshTokens: TEST_TOKENS,
      }),
    },
  );
  await screen.findByText(summary.fileName);
  return {
    ...context,
    shareRemoteFile: context.services.fileSharing.shareRemoteFile as jest.Mock,
  };
}

it('downloads the file with the row count and total that it states', async () => {
  const { shareRemoteFile } = await renderSheet();
  expect(screen.getByText('$810.50')).toBeOnTheScreen();

  await pressButton('Share 5 rows');

  await waitFor(() =>
    expect(shareRemoteFile).toHaveBeenCalledWith({
      url: 'https://api.frontrack.test/reports/revenue.csv?from=2027-01-01&to=2027-01-31&expectedRowCount=5&expectedTotal=810.50',
      accessToken: TEST_TOKENS.accessToken,
      fileName: 'revenue.csv',
      mimeType: 'text/csv',
    }),
  );
});

it('shows the new figures after a 409 response', async () => {
  const { api, shareRemoteFile } = await renderSheet();
  shareRemoteFile.mockRejectedValue(new DownloadError(409));
  api.setHandlers({ getExportSummary: { ...SUMMARY, rowCount: 6 } });

  await pressButton('Share 5 rows');

  expect(await screen.findByText(/records changed/)).toBeOnTheScreen();
  expect(await screen.findByText('Share 6 rows')).toBeOnTheScreen();
});

it('reports a download that was cut', async () => {
  const { shareRemoteFile } = await renderSheet();
  shareRemoteFile.mockRejectedValue(new Error('unexpected end of stream'));

  await pressButton('Share 5 rows');

  expect(await screen.findByText(/nothing was shared/)).toBeOnTheScreen();
});

it('disables Share for a file without rows', async () => {
  await renderSheet({ ...SUMMARY, rowCount: 0, total: '0.00' });

  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});
