import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { findXmlElements, readText, readXml } from './parsers';

const SOURCE_DIRECTORY = 'android/app/src';
const MAIN_MANIFEST = `${SOURCE_DIRECTORY}/main/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;

const xmlPaths = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((path) => path.endsWith('.xml'))
  .map((path) => `${SOURCE_DIRECTORY}/${path}`);

function getAttributeValues(path, tagName, attributeName) {
  return findXmlElements(path, tagName).map((element) => element.getAttribute(attributeName));
}

test.each(xmlPaths)('%s parses', (path) => {
  expect(() => readXml(path)).not.toThrow();
});

test('every referenced resource exists', () => {
  const fileResources = readdirSync(RESOURCE_DIRECTORY).flatMap((directory) =>
    readdirSync(`${RESOURCE_DIRECTORY}/${directory}`).map(
      (fileName) => `@${directory.split('-')[0]}/${fileName.split('.')[0]}`,
    ),
  );
  const colorNames = getAttributeValues(`${RESOURCE_DIRECTORY}/values/colors.xml`, 'color', 'name');
  const resources = [...fileResources, ...colorNames.map((name) => `@color/${name}`)];

  const references = xmlPaths.flatMap(
    (path) => readText(path).match(/@(color|drawable|mipmap|xml)\/\w+/g) ?? [],
  );

  expect(resources).toEqual(expect.arrayContaining(references));
});

test('the app requests only the permissions for photos', () => {
  expect(getAttributeValues(MAIN_MANIFEST, 'uses-permission', 'android:name')).toEqual([
    'android.permission.CAMERA',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.READ_EXTERNAL_STORAGE',
  ]);
});

test('release builds remove the INTERNET permission', () => {
  const [permission] = findXmlElements(
    `${SOURCE_DIRECTORY}/release/AndroidManifest.xml`,
    'uses-permission',
  );

  expect(permission.getAttribute('android:name')).toBe('android.permission.INTERNET');
  expect(permission.getAttribute('tools:node')).toBe('remove');
});

test('cloud backup is disabled', () => {
  expect(getAttributeValues(MAIN_MANIFEST, 'application', 'android:allowBackup')).toEqual([
    'false',
  ]);
});
