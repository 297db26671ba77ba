import { extname } from 'node:path';
import plist from 'plist';
import { expect, test } from 'vitest';
import { createNativeConfigFiles } from '../../scripts/nativeConfig';
import { readText } from './parsers';

// Xcode and CocoaPods reformat these files and add keys of their own.
const PARSER_BY_EXTENSION = { '.plist': plist.parse, '.xcstrings': JSON.parse };

const splitLines = (text) => text.split('\n');

test.each(Object.entries(await createNativeConfigFiles()))(
  '%s matches the output of `npm run native:config`',
  (path, expectedText) => {
    const parseText = PARSER_BY_EXTENSION[extname(path)] ?? splitLines;

    expect(parseText(readText(path))).toMatchObject(parseText(expectedText));
  },
);
