import { existsSync, readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { findXcodeObjects, readPlist, readText, readXml } from './parsers';

const ASSET_DIRECTORY = 'ios/JobLedger/Images.xcassets';
const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const infoPlist = readPlist('ios/JobLedger/Info.plist');

test("the Xcode project references exactly the app's files", () => {
  const referencedPaths = findXcodeObjects('PBXFileReference')
    .map((reference) => reference.path)
    .filter((path) => path.startsWith('JobLedger/'));
  const filePaths = readdirSync('ios/JobLedger')
    .filter((name) => !name.startsWith('.'))
    .map((name) => `JobLedger/${name}`);

  expect(referencedPaths.sort()).toEqual(filePaths.sort());
});

test('the scheme parses', () => {
  expect(() =>
    readXml('ios/JobLedger.xcodeproj/xcshareddata/xcschemes/JobLedger.xcscheme'),
  ).not.toThrow();
});

test('the app requests only the permissions for photos', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('the icon font is registered', () => {
  expect(infoPlist.UIAppFonts).toEqual(readdirSync(ICON_FONT_DIRECTORY));
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('ios/JobLedger/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test.each(['AppIcon.appiconset', 'LaunchIcon.imageset'])('%s has its image files', (assetName) => {
  const { images } = JSON.parse(readText(`${ASSET_DIRECTORY}/${assetName}/Contents.json`));

  const missingImages = images.filter(
    ({ filename }) => !existsSync(`${ASSET_DIRECTORY}/${assetName}/${filename}`),
  );

  expect(missingImages).toEqual([]);
});
