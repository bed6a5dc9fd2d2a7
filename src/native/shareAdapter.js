import { convertWriteError, removeIfPresent } from './fileSystem';
import { createSharedFileName } from './reportFileName';

/**
 * Shares a copy named after the title. The copy is in the cache directory, the
 * only one that Android's share provider exposes, and stays until the next
 * share because the receiving app reads it after the sheet closes.
 */
export const createShareAdapter = ({ fs, reportDirectory, share }) => ({
  shareFile: async ({ fileName, title }) => {
    const sourcePath = await reportDirectory.getExistingPath(fileName);
    const directory = `${fs.dirs.CacheDir}/shared-report`;
    const copyPath = `${directory}/${createSharedFileName(title)}`;
    try {
      await removeIfPresent(fs, directory);
      await fs.mkdir(directory);
      await fs.cp(sourcePath, copyPath);
      await share.open({
        url: `file://${encodeURI(copyPath)}`,
        type: 'application/pdf',
        subject: title,
        failOnCancel: false,
      });
    } catch (error) {
      throw await convertWriteError(fs, error);
    }
  },
});
