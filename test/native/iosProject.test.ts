import { existsSync, readFileSync } from 'node:fs';

import plist from 'plist';

import { version } from '../../package.json';
import { LANGUAGES } from '../../src/i18n/languages';
import { BENGALI_FONTS, FONTS } from '../../src/themes/tokens';

const info = plist.parse(readFileSync('ios/Lintel/Info.plist', 'utf8'));
const project = readFileSync('ios/Lintel.xcodeproj/project.pbxproj', 'utf8');
const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));

function findInProject(pattern: string) {
  return [...new Set([...project.matchAll(new RegExp(pattern, 'g'))].map(match => match[1]))];
}

test('asks only for the camera and the local network', () => {
  expect(usageKeys).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
});

test.each(LANGUAGES)('explains each permission in %s', language => {
  const strings = readFileSync(`ios/Lintel/${language}.lproj/InfoPlist.strings`, 'utf8');

  expect([...strings.matchAll(/^"(\w+)" = ".+";$/gm)].map(match => match[1])).toEqual(usageKeys);
});

test('allows no cleartext traffic', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('disables the HTTP disk cache', () => {
  expect(readFileSync('ios/Lintel/AppDelegate.swift', 'utf8')).toMatch(
    /URLCache\.shared = .*diskCapacity: 0/,
  );
});

test('runs upright on a phone and in every orientation on a tablet', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

test.each([
  ['PRODUCT_BUNDLE_IDENTIFIER', 'app.lintel'],
  ['IPHONEOS_DEPLOYMENT_TARGET', '15.5'],
  ['MARKETING_VERSION', version],
])('%s is %s in every configuration', (setting, expected) => {
  expect(findInProject(`${setting} = "?([^";]+)`)).toEqual([expected]);
});

test('every source and resource of the project exists', () => {
  const paths = findInProject('path = "?((?:Lintel|\\.\\.)/[^";]+)');

  expect(paths).toContain(`Lintel/${info.UILaunchStoryboardName}.storyboard`);
  expect(paths.filter(path => !existsSync(`ios/${path}`))).toEqual([]);
});

// Android resolves a fontFamily by file name, and iOS by the PostScript name inside the file.
test.each([...Object.values(FONTS), ...Object.values(BENGALI_FONTS)])('links the font %s', name => {
  const postScriptName = Buffer.from(name, 'utf16le').swap16();

  expect(readFileSync(`assets/fonts/${name}.ttf`).includes(postScriptName)).toBe(true);
  expect(info.UIAppFonts).toContain(`${name}.ttf`);
  expect(project).toContain(`/* ${name}.ttf in Resources */,`);
});
