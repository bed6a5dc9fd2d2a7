/** Turns the scenes of e2e/screenshots/ into tests. */
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { test } from './fixtures';

const SCENE_DIRECTORY = path.join(__dirname, '../screenshots');

/**
 * Declares one test per scene, titled `<feature>/<scene>`. It runs the scene, waits for
 * the app's requests, and then calls `inspectScene({page, title, windowName})`.
 */
export function declareSceneTests(inspectScene) {
  for (const fileName of readdirSync(SCENE_DIRECTORY)) {
    const { scenes } = require(path.join(SCENE_DIRECTORY, fileName));
    for (const [sceneName, showScene] of Object.entries(scenes)) {
      const title = `${path.parse(fileName).name}/${sceneName}`;
      test(title, async ({ api, device, inbox, page }, testInfo) => {
        const { windowName } = testInfo.project.metadata;
        await showScene({ api, device, inbox, page, windowName });
        await device.waitUntilIdle();
        await inspectScene({ page, title, windowName });
      });
    }
  }
}
