// Builds the release JavaScript as the native builds do: Metro, then the Hermes compiler.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundleViolations } from './bundleRules.mjs';

const PLATFORMS = ['android', 'ios'];
const REPORTED_PACKAGE_COUNT = 8;
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function runCommand(executablePath, args) {
  execFileSync(executablePath, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function runMetro(platform, bundlePath) {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function compileBytecode(bundlePath, bytecodePath) {
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

function readModules(sourceMapPath) {
  const { sources, sourcesContent } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map((source, index) => ({
    path: path.relative('.', source).replaceAll(path.sep, '/'),
    sourceLength: sourcesContent[index].length,
  }));
}

function formatLargestPackages(modules) {
  const lengthByPackage = new Map();
  for (const module of modules) {
    const packageName =
      /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(module.path)?.[1] ?? module.path.split('/')[0];
    lengthByPackage.set(packageName, (lengthByPackage.get(packageName) ?? 0) + module.sourceLength);
  }
  return [...lengthByPackage]
    .sort(([, firstLength], [, secondLength]) => secondLength - firstLength)
    .slice(0, REPORTED_PACKAGE_COUNT)
    .map(([packageName, length]) => `${packageName} ${Math.round(length / 1000)} kB`)
    .join(', ');
}

for (const platform of PLATFORMS) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  runMetro(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const modules = readModules(`${bundlePath}.map`);
  const bytecodeByteCount = statSync(bytecodePath).size;
  console.log(
    `${bytecodePath}: ${(bytecodeByteCount / 1e6).toFixed(2)} MB, ${modules.length} modules`,
  );
  console.log(`  Largest sources: ${formatLargestPackages(modules)}`);

  const modulePaths = modules.map((module) => module.path);
  for (const violation of findBundleViolations({ modulePaths, bytecodeByteCount })) {
    console.error(`  ${violation}`);
    process.exitCode = 1;
  }
}
