import { createBlobUtilFileSystem } from '../../dev/adapters/blobUtilFileSystem';
import { createPdfAdapter } from './pdfAdapter';
import { createReportDirectory } from './reportDirectory';

const TEMPORARY_PATH = '/cache/output.pdf';
const REPORT = {
  html: '<html><head></head><body>A</body></html>',
  fileName: 'a.pdf',
};

const createAdapter = ({
  platform = 'ios',
  content = '%PDF',
  diskUsage,
} = {}) => {
  const { files, fs } = createBlobUtilFileSystem({ diskUsage });
  const generatePdf = jest.fn(async () => {
    files.set(TEMPORARY_PATH, content);
    return { filePath: TEMPORARY_PATH };
  });
  const reportDirectory = createReportDirectory(fs);
  return {
    files,
    generatePdf,
    pdf: createPdfAdapter({ fs, generatePdf, platform, reportDirectory }),
  };
};

afterEach(() => jest.useRealTimers());

test('moves the PDF into the reports directory', async () => {
  const { files, pdf } = createAdapter();

  await pdf.createPdf(REPORT);

  expect([...files]).toEqual([['/documents/reports/a.pdf', '%PDF']]);
});

test('resolves with the size of the PDF', async () => {
  expect(await createAdapter().pdf.createPdf(REPORT)).toEqual({ sizeBytes: 4 });
});

test('replaces an existing file of the same name', async () => {
  const { files, pdf } = createAdapter();
  files.set('/documents/reports/a.pdf', 'previous');

  await pdf.createPdf(REPORT);

  expect(files.get('/documents/reports/a.pdf')).toBe('%PDF');
});

test.each([
  ['ios', 'bundle-assets://Inter-Bold.ttf'],
  ['android', 'bundle-assets://fonts/Inter-Bold.ttf'],
])('on %s, embeds the font read from %s', async (platform, assetPath) => {
  const { generatePdf, pdf } = createAdapter({ platform });

  await pdf.createPdf(REPORT);

  expect(generatePdf.mock.calls[0][0].html).toContain(`base64,${assetPath})`);
});

test('converts concurrent requests one at a time', async () => {
  const { files, pdf } = createAdapter();

  await Promise.all([
    pdf.createPdf(REPORT),
    pdf.createPdf({ ...REPORT, fileName: 'b.pdf' }),
  ]);

  expect([...files.keys()]).toEqual([
    '/documents/reports/a.pdf',
    '/documents/reports/b.pdf',
  ]);
});

test('leaves no file when the converter writes an empty one', async () => {
  const { files, pdf } = createAdapter({ content: '' });

  await expect(pdf.createPdf(REPORT)).rejects.toMatchObject({ code: 'failed' });

  expect(files.size).toBe(0);
});

test('reports a full disk when iOS resolves without writing the file', async () => {
  const { generatePdf, pdf } = createAdapter({ diskUsage: { free: 0 } });
  generatePdf.mockResolvedValue({ filePath: TEMPORARY_PATH });

  await expect(pdf.createPdf(REPORT)).rejects.toMatchObject({
    code: 'diskFull',
  });
});

test.each([
  ['PDF_WRITE_FAILED', '4096', 'diskFull'],
  ['PDF_WRITE_FAILED', '1000000000', 'failed'],
  ['PDF_CONVERSION_TIMEOUT', '1000000000', 'timeout'],
])(
  'maps the Android error %s with %s free bytes to %s',
  async (libraryCode, freeBytes, code) => {
    const { generatePdf, pdf } = createAdapter({
      platform: 'android',
      diskUsage: { internal_free: freeBytes },
    });
    generatePdf.mockRejectedValue({ code: libraryCode });

    await expect(pdf.createPdf(REPORT)).rejects.toMatchObject({ code });
  },
);

test('times a stalled conversion out and runs the next one', async () => {
  jest.useFakeTimers();
  const { generatePdf, pdf } = createAdapter();
  generatePdf.mockReturnValueOnce(new Promise(() => {}));

  const results = Promise.allSettled([
    pdf.createPdf(REPORT),
    pdf.createPdf(REPORT),
  ]);
  await jest.runAllTimersAsync();

  expect(await results).toMatchObject([
    { reason: { code: 'timeout' } },
    { status: 'fulfilled' },
  ]);
});
