import path from 'node:path';

/**
 * An in-memory `fs` of react-native-blob-util for the native adapters' tests.
 * Where Android and iOS differ, it applies the stricter rule.
 */
export const createBlobUtilFileSystem = ({
  initialFiles = {},
  diskUsage = { free: 1e9 },
} = {}) => {
  const files = new Map(Object.entries(initialFiles));
  const directories = new Set(
    [...files.keys()].map(file => path.dirname(file)),
  );

  const readFile = file => {
    if (!files.has(file)) {
      throw new Error(`${file} does not exist`);
    }
    return files.get(file);
  };

  const copyFile = async (source, destination) => {
    if (files.has(destination) || !directories.has(path.dirname(destination))) {
      throw new Error(`Cannot create ${destination}`);
    }
    files.set(destination, readFile(source));
  };

  const fs = {
    dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
    asset: name => `bundle-assets://${name}`,
    cp: copyFile,
    df: async () => diskUsage,
    exists: async target => files.has(target) || directories.has(target),
    mkdir: async directory => {
      if (directories.has(directory)) {
        throw new Error(`${directory} already exists`);
      }
      directories.add(directory);
    },
    mv: async (source, destination) => {
      await copyFile(source, destination);
      files.delete(source);
    },
    // Returns the path as the content, so that a test can see which asset was read.
    readFile: async assetPath => assetPath,
    stat: async file => ({ size: readFile(file).length }),
    unlink: async target => {
      directories.delete(target);
      [...files.keys()]
        .filter(file => file === target || path.dirname(file) === target)
        .forEach(file => files.delete(file));
    },
  };

  return { files, fs };
};
