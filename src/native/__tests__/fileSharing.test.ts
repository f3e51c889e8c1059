import { downloadFile, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { DownloadError } from '../../services';
import { fileSharing } from '../fileSharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const csvFile = { fileName: 'revenue.csv', mimeType: 'text/csv' };
const remoteFile = {
  ...csvFile,
  url: 'https://api.frontrack.test/revenue.csv',
  accessToken: 'access',
};

function mockDownloadStatus(statusCode: number) {
  const promise = Promise.resolve({ jobId: 1, statusCode, bytesWritten: 0 });
  jest.mocked(downloadFile).mockReturnValue({ jobId: 1, promise });
}

beforeEach(() => jest.resetAllMocks());

it('shares text as a UTF-8 file without failing on cancellation', async () => {
  await fileSharing.shareTextFile({ ...csvFile, content: 'Söhne' });

  expect(writeFile).toHaveBeenCalledWith(
    '/cache/shared/revenue.csv',
    'Söhne',
    'utf8',
  );
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'file:///cache/shared/revenue.csv',
      type: 'text/csv',
      failOnCancel: false,
    }),
  );
});

it('downloads with the bearer token before sharing', async () => {
  mockDownloadStatus(200);

  await fileSharing.shareRemoteFile(remoteFile);

  expect(downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({
      fromUrl: remoteFile.url,
      headers: { Authorization: 'Bearer access' },
    }),
  );
  expect(Share.open).toHaveBeenCalledTimes(1);
});

it('shares nothing when the download is refused', async () => {
  mockDownloadStatus(401);

  await expect(fileSharing.shareRemoteFile(remoteFile)).rejects.toEqual(
    new DownloadError(401),
  );
  expect(Share.open).not.toHaveBeenCalled();
});

it('rejects when iOS reports an interrupted download as resumable', async () => {
  jest.mocked(downloadFile).mockImplementation(({ resumable }) => {
    resumable?.({ jobId: 1 });
    return { jobId: 1, promise: new Promise(() => undefined) };
  });

  await expect(fileSharing.shareRemoteFile(remoteFile)).rejects.toThrow(
    'Download was interrupted',
  );
});
