import { readFileSync } from 'node:fs';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import plist from 'plist';
import xcode from 'xcode';

export function readText(path) {
  return readFileSync(path, 'utf8');
}

export function readXml(path) {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    readText(path),
    'text/xml',
  );
}

export function findXmlElements(path, tagName) {
  return [...readXml(path).getElementsByTagName(tagName)];
}

export function readPlist(path) {
  return plist.parse(readText(path));
}

/** Returns the Xcode project's objects of one type, such as PBXFileReference. */
export function findXcodeObjects(type) {
  const { hash } = xcode.project('ios/JobLedger.xcodeproj/project.pbxproj').parseSync();
  // The parser stores each object's comment as a sibling string.
  return Object.values(hash.project.objects[type]).filter((value) => typeof value === 'object');
}
