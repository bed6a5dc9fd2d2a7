import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../dev/settings';
import { declareSceneTests } from './scenes';

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ??
  path.join(PROJECT_DIRECTORY, 'screenshots');

declareSceneTests(({ page, title, windowName }) =>
  page.screenshot({
    animations: 'disabled',
    path: path.join(OUTPUT_DIRECTORY, `${title}.${windowName}.png`),
  }),
);
