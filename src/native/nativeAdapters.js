import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import netInfo from '@react-native-community/netinfo';
import { Platform, TurboModuleRegistry } from 'react-native';
import blobUtil from 'react-native-blob-util';
import * as keychain from 'react-native-keychain';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import * as permissions from 'react-native-permissions';
import share from 'react-native-share';
import { getDebugApiBaseUrl, getReleaseApiBaseUrl } from './apiBaseUrl';
import { createConnectivityAdapter } from './connectivityAdapter';
import { createDatabaseAdapter } from './databaseAdapter';
import { createFilesAdapter } from './filesAdapter';
import { createLocationAdapter } from './locationAdapter';
import { createPdfAdapter } from './pdfAdapter';
import { createReportDirectory } from './reportDirectory';
import { createShareAdapter } from './shareAdapter';
import { createTokenStorageAdapter } from './tokenStorageAdapter';

// Loaded on first use: this legacy module throws on import if it failed to register.
const loadGeolocation = () =>
  require('react-native-geolocation-service').default;

// Loaded on first use: on iOS the import creates a WKWebView.
const generatePdf = options =>
  require('react-native-html-to-pdf').generatePDF(options);

const getScriptUrl = () =>
  TurboModuleRegistry.getEnforcing('SourceCode').getConstants().scriptURL;

/** Binds each adapter to its device library. */
export const createNativeAdapters = ({ releaseApiBaseUrl }) => {
  const platform = Platform.OS;
  const { fs } = blobUtil;
  const reportDirectory = createReportDirectory(fs);
  const settingsStorage = createAsyncStorage('settings');

  return {
    apiBaseUrl: __DEV__
      ? getDebugApiBaseUrl(getScriptUrl())
      : getReleaseApiBaseUrl(releaseApiBaseUrl),
    clock: { getTime: () => Date.now() },
    connectivity: createConnectivityAdapter(netInfo),
    database: createDatabaseAdapter(NitroSQLite),
    files: createFilesAdapter({ blobUtil, platform, reportDirectory }),
    location: createLocationAdapter({ loadGeolocation, permissions, platform }),
    pdf: createPdfAdapter({ fs, generatePdf, platform, reportDirectory }),
    settings: {
      readItem: key => settingsStorage.getItem(key),
      writeItem: (key, value) => settingsStorage.setItem(key, value),
    },
    share: createShareAdapter({ fs, reportDirectory, share }),
    tokenStorage: createTokenStorageAdapter(keychain),
  };
};
