import { createDeviceError } from './deviceError';
import { ensureDirectory, removeIfPresent } from './fileSystem';
import { assertFileName } from './reportFileName';

/** Resolves file names at run time, because an iOS update changes the container's path. */
export const createReportDirectory = fs => {
  const directory = `${fs.dirs.DocumentDir}/reports`;

  const getPath = fileName => {
    assertFileName(fileName);
    return `${directory}/${fileName}`;
  };

  return {
    getPath,
    getExistingPath: async fileName => {
      const path = getPath(fileName);
      if (!(await fs.exists(path))) {
        throw createDeviceError(
          'fileMissing',
          `File ${fileName} does not exist`,
        );
      }
      return path;
    },
    moveFile: async (sourcePath, fileName) => {
      await ensureDirectory(fs, directory);
      // On iOS, `fs.mv` rejects an existing destination.
      await removeIfPresent(fs, getPath(fileName));
      await fs.mv(sourcePath, getPath(fileName));
    },
  };
};
