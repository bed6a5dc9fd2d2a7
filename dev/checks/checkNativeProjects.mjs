// Checks android/ and ios/ without a platform SDK.
import { existsSync, readdirSync } from 'node:fs';
import {
  readText,
  reportProblems,
  resolvePath,
  runReactNative,
} from './checks.mjs';

const PLATFORMS = ['android', 'ios'];
const FONT_DIRECTORY = 'src/assets/fonts';
const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
const ANDROID_MANIFEST = 'src/main/AndroidManifest.xml';
const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
];

const listFiles = (directory, extension) =>
  readdirSync(resolvePath(directory)).filter(name => name.endsWith(extension));

const findAll = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const subtractList = (values, excludedValues) =>
  [...new Set(values)].filter(value => !excludedValues.includes(value));

const hasNativeCode = name =>
  name !== 'react-native' &&
  (listFiles(`node_modules/${name}`, '.podspec').length > 0 ||
    existsSync(resolvePath('node_modules', name, 'android')));

const findUnlinkedLibraries = (libraryNames, linkedLibraries) =>
  libraryNames.flatMap(name =>
    PLATFORMS.filter(
      platform => !linkedLibraries[name]?.platforms[platform],
    ).map(platform => `${name} does not autolink on ${platform}`),
  );

const findIosFontProblems = () => {
  const textFonts = listFiles(FONT_DIRECTORY, '.ttf');
  // The icon package's podspec adds its font to the app's resources.
  const allFonts = [
    ...textFonts,
    ...listFiles(`node_modules/${ICON_PACKAGE}/fonts`, '.ttf'),
  ];
  const fontList = readText('ios/Storeyline/Info.plist').match(
    /<key>UIAppFonts<\/key>\s*<array>(.*?)<\/array>/s,
  );
  const listedFonts = findAll(fontList?.[1] ?? '', /<string>(.*?)<\/string>/g);
  const resourceFonts = findAll(
    readText('ios/Storeyline.xcodeproj/project.pbxproj'),
    /(\S+\.ttf) in Resources \*\/,/g,
  );
  return [
    ...subtractList(allFonts, listedFonts).map(
      font => `${font} is not in UIAppFonts`,
    ),
    ...subtractList(textFonts, resourceFonts).map(
      font => `${font} is not an Xcode resource`,
    ),
    ...subtractList([...listedFonts, ...resourceFonts], allFonts).map(
      font => `${font} is registered but does not exist`,
    ),
  ];
};

// The icon package's build.gradle adds its font to the app's assets.
const findAndroidFontProblems = () => {
  const assetDirectories = findAll(
    readText('android/app/build.gradle'),
    /assets\.srcDirs \+= "(.*?)"/g,
  );
  const isRegistered = assetDirectories.some(
    directory =>
      resolvePath('android/app', directory, 'fonts') ===
      resolvePath(FONT_DIRECTORY),
  );
  return isRegistered
    ? []
    : [`assets.srcDirs does not include ${FONT_DIRECTORY}`];
};

const findUnbundledFontFamilies = () => {
  const families = readdirSync(resolvePath('src'), { recursive: true })
    .filter(file => file.endsWith('.js'))
    .flatMap(file => findAll(readText('src', file), /'(Inter-\w+)'/g));
  return subtractList(
    families.map(family => `${family}.ttf`),
    listFiles(FONT_DIRECTORY, '.ttf'),
  ).map(font => `${font} is not in ${FONT_DIRECTORY}`);
};

const findUnexpectedPermissions = libraryNames => {
  const manifests = [
    'android/app',
    ...libraryNames.map(name => `node_modules/${name}/android`),
  ]
    .map(directory => resolvePath(directory, ANDROID_MANIFEST))
    .filter(existsSync)
    .map(manifestPath => readText(manifestPath))
    .join('\n');
  const declared = findAll(
    manifests,
    /<uses-permission[^>]*permission\.(\w+)"/g,
  );
  const removed = findAll(
    manifests,
    /permission\.(\w+)"\s+tools:node="remove"/g,
  );
  return subtractList(declared, [...removed, ...EXPECTED_PERMISSIONS]).map(
    permission => `${permission} is merged into the manifest`,
  );
};

const { dependencies } = JSON.parse(readText('package.json'));
const libraryNames = Object.keys(dependencies).filter(hasNativeCode);
const config = JSON.parse(await runReactNative(['config']));

reportProblems(
  `${libraryNames.length} native libraries autolink on Android and iOS`,
  findUnlinkedLibraries(libraryNames, config.dependencies),
);
reportProblems('Fonts are registered on iOS', findIosFontProblems());
reportProblems('Fonts are registered on Android', findAndroidFontProblems());
reportProblems(
  'Every font family in src/ is bundled',
  findUnbundledFontFamilies(),
);
reportProblems(
  'Android requests only the expected permissions',
  findUnexpectedPermissions(libraryNames),
);
