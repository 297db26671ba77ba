export const MAX_BYTECODE_BYTES = 8_000_000;

const FORBIDDEN_MODULE_PATH = /^(dev|test|bench)\/|(^|\/)node_modules\/react-native-web\//;

/** `modulePaths` are relative to the project root, with forward slashes. */
export function findBundleViolations({ modulePaths, bytecodeByteCount }) {
  const violations = modulePaths
    .filter((path) => FORBIDDEN_MODULE_PATH.test(path))
    .map((path) => `Development module in the release bundle: ${path}`);
  const formLibraryPaths = modulePaths.filter((path) => path.includes('/react-hook-form/'));
  if (formLibraryPaths.length > 1) {
    violations.push(`Duplicate react-hook-form builds: ${formLibraryPaths.join(', ')}`);
  }
  if (bytecodeByteCount > MAX_BYTECODE_BYTES) {
    violations.push(`Bytecode is ${bytecodeByteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  }
  return violations;
}
