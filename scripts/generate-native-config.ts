import { writeFileSync } from 'node:fs';
import { createNativeConfigFiles } from './nativeConfig';

void createNativeConfigFiles().then((textByPath) => {
  for (const [path, text] of Object.entries(textByPath)) writeFileSync(path, text);
});
