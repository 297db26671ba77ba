export function createNativeError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}
