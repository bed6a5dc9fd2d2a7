import { createBlobUtilFileSystem } from '../../dev/adapters/blobUtilFileSystem';
import { createReportDirectory } from './reportDirectory';
import { createShareAdapter } from './shareAdapter';

const REPORT_PATH = '/documents/reports/a.pdf';

const createAdapter = () => {
  const { files, fs } = createBlobUtilFileSystem({
    initialFiles: { [REPORT_PATH]: '%PDF' },
  });
  const share = { open: jest.fn() };
  const { shareFile } = createShareAdapter({
    fs,
    reportDirectory: createReportDirectory(fs),
    share,
  });
  return { files, share, shareFile };
};

test('shares a copy in the cache directory, named after the title', async () => {
  const { share, shareFile } = createAdapter();

  await shareFile({ fileName: 'a.pdf', title: 'Parc Esta' });

  expect(share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared-report/Parc%20Esta.pdf',
    type: 'application/pdf',
    subject: 'Parc Esta',
    failOnCancel: false,
  });
});

test('keeps only the latest shared copy', async () => {
  const { files, shareFile } = createAdapter();

  await shareFile({ fileName: 'a.pdf', title: 'First' });
  await shareFile({ fileName: 'a.pdf', title: 'Second' });

  expect([...files.keys()]).toEqual([
    REPORT_PATH,
    '/cache/shared-report/Second.pdf',
  ]);
});

test('rejects sharing a missing file', async () => {
  const result = createAdapter().shareFile({ fileName: 'b.pdf', title: 'B' });

  await expect(result).rejects.toMatchObject({ code: 'fileMissing' });
});

test('rejects with a code when the share sheet fails', async () => {
  const { share, shareFile } = createAdapter();
  share.open.mockRejectedValue(new Error('not_available'));

  await expect(
    shareFile({ fileName: 'a.pdf', title: 'A' }),
  ).rejects.toMatchObject({ code: 'failed' });
});
