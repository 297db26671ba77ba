import { vi } from 'vitest';
import { createNodePorts } from '../support/nodePorts';
import { createTemporaryDirectory } from '../support/testLedger';
import { createDocumentPickerDouble } from './doubles/documentPicker';
import { createFileSystemDouble } from './doubles/fileSystem';
import { createIapDouble } from './doubles/iap';
import { createImagePickerDouble } from './doubles/imagePicker';
import { createPdfDouble, createShareDouble } from './doubles/sharing';
import { sqliteDouble } from './doubles/sqlite';
import { createLocalizeDouble, createReactNativeDouble } from './doubles/system';
import { createZipArchiveDouble } from './doubles/zipArchive';

export const PHONE_PLATFORMS = ['ios', 'android'];
export const PLATFORMS = ['node', ...PHONE_PLATFORMS];

function createDoubles(platform, rootDirectory, controls) {
  const fileSystem = createFileSystemDouble(platform, rootDirectory);
  return {
    fileSystem,
    reactNative: createReactNativeDouble(platform),
    localize: createLocalizeDouble(),
    restart: vi.fn(),
    share: createShareDouble(controls.share),
    pdf: createPdfDouble(fileSystem.TemporaryDirectoryPath),
    imagePicker: createImagePickerDouble(platform, fileSystem, controls.photoPicker),
    documentPicker: createDocumentPickerDouble(platform, fileSystem, controls.documents),
    zipArchive: createZipArchiveDouble(platform, controls.archives),
    iap: createIapDouble(platform),
  };
}

async function loadPhonePorts(doubles) {
  vi.resetModules();
  vi.doMock('@dr.pogodin/react-native-fs', () => doubles.fileSystem);
  vi.doMock('@op-engineering/op-sqlite', () => sqliteDouble);
  vi.doMock('@react-native-documents/picker', () => doubles.documentPicker);
  vi.doMock('react-native', () => doubles.reactNative);
  vi.doMock('react-native-get-random-values', () => ({}));
  vi.doMock('react-native-html-to-pdf', () => doubles.pdf);
  vi.doMock('react-native-iap', () => doubles.iap);
  vi.doMock('react-native-image-crop-picker', () => ({ default: doubles.imagePicker }));
  vi.doMock('react-native-localize', () => doubles.localize);
  vi.doMock('react-native-restart-newarch', () => ({ restart: doubles.restart }));
  vi.doMock('react-native-share', () => ({ default: doubles.share }));
  vi.doMock('react-native-zip-archive', () => doubles.zipArchive);
  const { createPhonePorts } = await import('../../phone/createPhonePorts');
  const { createStorePurchaseProvider } =
    await import('../../phone/purchases/createStorePurchaseProvider');
  return createPhonePorts(createStorePurchaseProvider());
}

/**
 * Returns the `ports` of `platform`, the `controls` that script the user and record the output
 * (the Node stand-ins), the native library `doubles` of a phone, and an empty cache `directory`.
 */
export async function createImplementation(platform, { beforeLaunch } = {}) {
  // The space exposes a path that is not URL-encoded.
  const rootDirectory = `${createTemporaryDirectory()}/app container`;
  const controls = createNodePorts(rootDirectory);
  const doubles = platform === 'node' ? null : createDoubles(platform, rootDirectory, controls);
  beforeLaunch?.(doubles);
  const ports = doubles ? await loadPhonePorts(doubles) : controls;
  const directory = `${rootDirectory}/cache/test`;
  await ports.files.makeDirectory(directory);
  return { ports, controls, doubles, directory };
}
