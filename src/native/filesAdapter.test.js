import { createBlobUtilFileSystem } from '../../dev/adapters/blobUtilFileSystem';
import { createFilesAdapter } from './filesAdapter';
import { createReportDirectory } from './reportDirectory';

const REPORT_PATH = '/documents/reports/a.pdf';

const createAdapter = (platform = 'android') => {
  const { fs } = createBlobUtilFileSystem({
    initialFiles: { [REPORT_PATH]: '%PDF' },
  });
  const blobUtil = {
    android: { actionViewIntent: jest.fn() },
    fs,
    ios: { presentPreview: jest.fn() },
  };
  const reportDirectory = createReportDirectory(fs);
  return {
    blobUtil,
    files: createFilesAdapter({ blobUtil, platform, reportDirectory }),
  };
};

test('opens a report in the iOS preview', async () => {
  const { blobUtil, files } = createAdapter('ios');

  await files.openFile('a.pdf');

  expect(blobUtil.ios.presentPreview).toHaveBeenCalledWith(REPORT_PATH);
});

test('opens a report with an Android intent', async () => {
  const { blobUtil, files } = createAdapter();

  await files.openFile('a.pdf');

  expect(blobUtil.android.actionViewIntent).toHaveBeenCalledWith(
    REPORT_PATH,
    'application/pdf',
  );
});

test.each([
  ['ENOAPP', 'noViewer'],
  ['EUNSPECIFIED', 'failed'],
])('maps the viewer error %s to %s', async (libraryCode, code) => {
  const { blobUtil, files } = createAdapter();
  blobUtil.android.actionViewIntent.mockRejectedValue({ code: libraryCode });

  await expect(files.openFile('a.pdf')).rejects.toMatchObject({ code });
});

test('rejects opening a missing file', async () => {
  await expect(createAdapter().files.openFile('b.pdf')).rejects.toMatchObject({
    code: 'fileMissing',
  });
});

test('removes a file', async () => {
  const { files } = createAdapter();

  await files.removeFile('a.pdf');

  expect(await files.hasFile('a.pdf')).toBe(false);
});

test('ignores the removal of a missing file', async () => {
  await expect(
    createAdapter().files.removeFile('b.pdf'),
  ).resolves.toBeUndefined();
});
