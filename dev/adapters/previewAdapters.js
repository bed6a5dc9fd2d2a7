/* eslint-env browser */
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { createDeviceError } from '../../src/native/deviceError';
import { createIndexedDbStorage } from './indexedDbStorage';
import { createStandInAdapters } from './standInAdapters';

const browserPrinter = {
  printPdf: async html => {
    const response = await fetch('/__print-pdf', {
      method: 'POST',
      body: html,
    });
    if (!response.ok) {
      throw createDeviceError('failed', await response.text());
    }
    return response.blob();
  },
  openPdf: blob => window.open(URL.createObjectURL(blob)),
  downloadPdf: (blob, fileName) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = fileName;
    link.click();
  },
};

/** The stand-in adapters for the browser: a page reload acts as an app restart. */
export const createPreviewAdapters = ({ apiBaseUrl, initialState }) =>
  createStandInAdapters({
    apiBaseUrl,
    initialState,
    storage: createIndexedDbStorage(),
    printer: browserPrinter,
    sqlJsOptions: { locateFile: () => sqlWasmUrl },
  });
