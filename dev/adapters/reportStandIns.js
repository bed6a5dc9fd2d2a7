import { createDeviceError } from '../../src/native/deviceError';
import {
  assertFileName,
  createSharedFileName,
} from '../../src/native/reportFileName';

const PDF_FAILURES = ['diskFull', 'timeout', 'failed'];

const getFileKey = fileName => {
  assertFileName(fileName);
  return `reports/${fileName}`;
};

/**
 * The pdf, files and share adapters. A file is `{html, content}`, where `content`
 * is the result of `printer.printPdf` and has a `size` in bytes.
 */
export const createReportStandIns = ({ items, printer, deviceState }) => {
  const failIfSelected = codes => {
    const { fileFailure } = deviceState.getState();
    if (codes.includes(fileFailure)) {
      throw createDeviceError(fileFailure, `fileFailure is "${fileFailure}"`);
    }
  };

  const findFile = async fileName =>
    deviceState.getState().fileFailure === 'fileMissing'
      ? null
      : items.readItem(getFileKey(fileName));

  const readFile = async fileName => {
    const file = await findFile(fileName);
    if (file === null) {
      throw createDeviceError('fileMissing', `File ${fileName} does not exist`);
    }
    return file;
  };

  const appendToState = (key, value) =>
    deviceState.setState(state => ({ [key]: [...state[key], value] }));

  return {
    readFile,
    pdf: {
      createPdf: async ({ html, fileName }) => {
        const key = getFileKey(fileName);
        failIfSelected(PDF_FAILURES);
        const content = await printer.printPdf(html);
        await items.writeItem(key, { html, content });
        appendToState('createdFileNames', fileName);
        return { sizeBytes: content.size };
      },
    },
    files: {
      hasFile: async fileName => (await findFile(fileName)) !== null,
      openFile: async fileName => {
        const { content } = await readFile(fileName);
        failIfSelected(['noViewer', 'failed']);
        printer.openPdf(content);
        appendToState('openedFileNames', fileName);
      },
      removeFile: async fileName => items.removeItem(getFileKey(fileName)),
    },
    share: {
      shareFile: async ({ fileName, title }) => {
        const { content } = await readFile(fileName);
        failIfSelected(['diskFull', 'failed']);
        const sharedFileName = createSharedFileName(title);
        printer.downloadPdf(content, sharedFileName);
        appendToState('sharedFileNames', sharedFileName);
      },
    },
  };
};
