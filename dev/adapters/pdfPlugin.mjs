import { readFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { chromium } from '@playwright/test';
import { embedReportFonts } from '../../src/native/reportFonts.js';
import { findChromium } from './findChromium.mjs';

const FONT_DIRECTORY = new URL('../../src/assets/fonts/', import.meta.url);

const readFontBase64 = fontFileName =>
  readFile(new URL(fontFileName, FONT_DIRECTORY), 'base64');

const printPdf = async html => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(await embedReportFonts(html, readFontBase64));
    return await page.pdf({ format: 'A4' });
  } finally {
    await browser.close();
  }
};

const handlePrintRequest = async (request, response, next) => {
  if (request.method !== 'POST') {
    next();
    return;
  }
  try {
    const pdf = await printPdf(await text(request));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    response
      .writeHead(500, { 'Content-Type': 'text/plain' })
      .end(error.message);
  }
};

const addMiddleware = server => {
  server.middlewares.use('/__print-pdf', handlePrintRequest);
};

/** A Vite plugin that prints the HTML posted by the preview's pdf adapter. */
export const createPdfPlugin = () => ({
  name: 'storeyline-pdf',
  configureServer: addMiddleware,
  configurePreviewServer: addMiddleware,
});
