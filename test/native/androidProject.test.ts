import { existsSync, readFileSync } from 'node:fs';

import { XMLParser } from 'fast-xml-parser';

import { dependencies } from '../../package.json';
import { LANGUAGES } from '../../src/i18n/languages';

const MAIN_DIRECTORY = 'android/app/src/main';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => name === 'uses-permission',
});

function readXml(path: string) {
  return parser.parse(readFileSync(path, 'utf8'), true);
}

const { manifest } = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const appBuildScript = readFileSync('android/app/build.gradle', 'utf8');

test('merged with its libraries, the manifest asks only for the camera and the network', () => {
  const permissions = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(path => readXml(path).manifest['uses-permission'] ?? [])
    .concat(manifest['uses-permission']);
  const removedNames = permissions.filter(({ node }) => node === 'remove').map(({ name }) => name);

  const names = permissions.map(({ name }) => name).filter(name => !removedNames.includes(name));

  expect([...new Set(names)].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
  ]);
});

test('cleartext follows the React Native placeholder, which is false in a release build', () => {
  expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  expect(manifest.application.networkSecurityConfig).toBeUndefined();
  expect(appBuildScript).not.toContain('usesCleartextTraffic');
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes the app’s files', section => {
  const rulesName = manifest.application.dataExtractionRules.replace('@', '');
  const rules = readXml(`${MAIN_DIRECTORY}/res/${rulesName}.xml`)['data-extraction-rules'];

  expect(manifest.application.allowBackup).toBe('false');
  expect(rules[section].exclude).toContainEqual({ domain: 'file', path: '.' });
});

test('replaces the HTTP client that has a disk cache before React Native starts', () => {
  const application = readFileSync(`${MAIN_DIRECTORY}/java/app/lintel/MainApplication.kt`, 'utf8');

  expect(application).toMatch(/setOkHttpClientFactory.*createClientBuilder\(\).*loadReactNative/s);
});

test('the app is no Home app until its kiosk starts', () => {
  const homeActivities = manifest.application.activity.filter(activity =>
    JSON.stringify(activity['intent-filter']).includes('category.HOME'),
  );

  expect(homeActivities).toMatchObject([{ enabled: 'false' }]);
});

test('the release build is never signed with the debug key', () => {
  const releaseBuildType = appBuildScript.slice(appBuildScript.lastIndexOf('release {'));

  expect(releaseBuildType).toContain('signingConfigs.findByName("release")');
  expect(releaseBuildType).not.toContain('signingConfigs.debug');
});

test.each(['com.margelo.nitro', 'com.google.mlkit'])('the shrinker keeps %s', packageName => {
  const rules = readFileSync('android/app/proguard-rules.pro', 'utf8');

  expect(rules).toContain(`-keep class ${packageName}.** { *; }`);
});

test('the minimum SDK is the one that the camera libraries need', () => {
  expect(readFileSync('android/build.gradle', 'utf8')).toContain('minSdkVersion = 26');
});

test('the system settings offer every language of the app', () => {
  const { locale } = readXml(`${MAIN_DIRECTORY}/res/xml/locale_config.xml`)['locale-config'];

  expect(locale.map(({ name }) => name)).toEqual(LANGUAGES);
});
