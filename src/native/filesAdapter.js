import { createDeviceError } from './deviceError';
import { removeIfPresent } from './fileSystem';

export const createFilesAdapter = ({ blobUtil, platform, reportDirectory }) => {
  const { android, fs, ios } = blobUtil;

  // A chooser title is omitted: with one, Android never reports ENOAPP.
  const openViewer = path =>
    platform === 'ios'
      ? ios.presentPreview(path)
      : android.actionViewIntent(path, 'application/pdf');

  return {
    hasFile: async fileName => fs.exists(reportDirectory.getPath(fileName)),
    openFile: async fileName => {
      const path = await reportDirectory.getExistingPath(fileName);
      try {
        await openViewer(path);
      } catch (error) {
        const code = error.code === 'ENOAPP' ? 'noViewer' : 'failed';
        throw createDeviceError(code, error.message, error);
      }
    },
    removeFile: async fileName => {
      const path = reportDirectory.getPath(fileName);
      try {
        await removeIfPresent(fs, path);
      } catch (error) {
        throw createDeviceError('failed', error.message, error);
      }
    },
  };
};
