import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { expect, test } from 'vitest';
import appConfig from '../../app.json';
import { dependencies } from '../../package.json';
import { findXcodeObjects, readText } from './parsers';

const config = JSON.parse(
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config']),
);

const nativePackageNames = Object.keys(dependencies).filter(
  (name) => existsSync(`node_modules/${name}/android`) || existsSync(`node_modules/${name}/ios`),
);

const podfileTarget = Number(/deployment_target = '([\d.]+)'/.exec(readText('ios/Podfile'))[1]);

test.each(['android', 'ios'])('autolinking finds every native dependency on %s', (platform) => {
  const linkedNames = Object.values(config.dependencies)
    .filter((dependency) => dependency.platforms[platform])
    .map((dependency) => dependency.name);

  expect(linkedNames.sort()).toEqual(nativePackageNames.sort());
});

test('the CLI launches the application id of app.json', () => {
  expect(config.project.android).toMatchObject({
    applicationId: appConfig.applicationId,
    mainActivity: 'com.jobledger.MainActivity',
  });
});

test("no podspec requires a later iOS version than the Podfile's", () => {
  const requiredVersions = Object.values(config.dependencies)
    .map((dependency) => readText(dependency.platforms.ios.podspecPath))
    .map((podspec) =>
      /(?::ios\s*(?:,|=>)|ios:|ios\.deployment_target\s*=)\s*["']([\d.]+)/.exec(podspec),
    )
    .filter(Boolean)
    .map(([, version]) => Number(version));

  expect(Math.max(...requiredVersions)).toBeLessThanOrEqual(podfileTarget);
});

test('the Xcode project and the Podfile have the same deployment target', () => {
  const projectTargets = findXcodeObjects('XCBuildConfiguration').map(({ buildSettings }) =>
    Number(buildSettings.IPHONEOS_DEPLOYMENT_TARGET),
  );

  expect(new Set(projectTargets)).toEqual(new Set([podfileTarget]));
});
