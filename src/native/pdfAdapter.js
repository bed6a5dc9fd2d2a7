import { createTaskQueue } from '../storage/taskQueue';
import { createDeviceError } from './deviceError';
import { convertWriteError, removeIfPresent } from './fileSystem';
import { assertFileName } from './reportFileName';
import { embedReportFonts } from './reportFonts';
import { applyTimeout } from './timeout';

// Longer than Android's own 30 s, so that its converter is idle when the next call starts.
const CONVERSION_TIMEOUT_MS = 35_000;
const TIMEOUT_CODES = ['timeout', 'PDF_CONVERSION_TIMEOUT'];

// A4 in points. iOS takes its margins from `padding`, and Android from the CSS @page rule.
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  padding: 36,
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
};

export const createPdfAdapter = ({
  fs,
  generatePdf,
  platform,
  reportDirectory,
}) => {
  // The library holds one conversion at a time.
  const enqueue = createTaskQueue();

  const readFontBase64 = fontFileName =>
    fs.readFile(
      fs.asset(platform === 'ios' ? fontFileName : `fonts/${fontFileName}`),
      'base64',
    );

  const writePdf = async ({ html, fileName }) => {
    const { filePath } = await applyTimeout(
      generatePdf({
        ...PAGE_OPTIONS,
        html: await embedReportFonts(html, readFontBase64),
      }),
      CONVERSION_TIMEOUT_MS,
    );
    try {
      // iOS resolves even when it could not write `filePath`; `stat` then rejects.
      const { size } = await fs.stat(filePath);
      if (size === 0) {
        throw new Error(`The converter wrote 0 bytes to ${filePath}`);
      }
      await reportDirectory.moveFile(filePath, fileName);
      return { sizeBytes: size };
    } catch (error) {
      await removeIfPresent(fs, filePath);
      throw error;
    }
  };

  return {
    createPdf: async ({ html, fileName }) => {
      assertFileName(fileName);
      try {
        return await enqueue(() => writePdf({ html, fileName }));
      } catch (error) {
        throw TIMEOUT_CODES.includes(error.code)
          ? createDeviceError('timeout', error.message, error)
          : await convertWriteError(fs, error);
      }
    },
  };
};
