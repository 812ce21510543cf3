import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@tracker/core/language';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { ROOT_DIRECTORY, runExpo } from '../support/web-build.ts';

const STORE_SETTINGS = {
  EAS_BUILD: 'true',
  APP_BUNDLE_ID: 'com.example.tracker',
  EAS_PROJECT_ID: '00000000-0000-4000-8000-000000000001',
  EXPO_PUBLIC_SERVER_URL: 'https://tracker.example',
};
const REASON_CODE = /(?<=<string>)[\dA-F]{4}\.\d(?=<\/string>)/g;

async function introspectConfig(settings) {
  return JSON.parse(await runExpo('app', ['config', '--type', 'introspect', '--json'], settings));
}

const openAsset = (assetPath) => sharp(path.join(ROOT_DIRECTORY, 'app', assetPath));

let config;
const getPluginOptions = (name) => config.plugins.find((plugin) => plugin[0] === name)[1];

beforeAll(async () => {
  config = await introspectConfig(STORE_SETTINGS);
});

test('takes the identifiers from the settings', () => {
  expect(config).toMatchObject({
    ios: { bundleIdentifier: STORE_SETTINGS.APP_BUNDLE_ID },
    android: { package: STORE_SETTINGS.APP_BUNDLE_ID },
    extra: { eas: { projectId: STORE_SETTINGS.EAS_PROJECT_ID } },
  });
});

test('a store build names each invalid setting', async () => {
  const settings = {
    ...STORE_SETTINGS,
    APP_BUNDLE_ID: '',
    EXPO_PUBLIC_SERVER_URL: 'http://tracker.example',
  };

  await expect(introspectConfig(settings)).rejects.toThrow(
    /APP_BUNDLE_ID.*EXPO_PUBLIC_SERVER_URL/s,
  );
});

test('has the entitlements for Apple sign-in and push', () => {
  expect(Object.keys(config.ios.entitlements).sort()).toEqual([
    'aps-environment',
    'com.apple.developer.applesignin',
  ]);
});

test('allows landscape on an iPad only', () => {
  const { infoPlist } = config.ios;

  expect(infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

test('registers the link scheme', () => {
  expect(config.ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('webtoontracker');
});

test('declares every language of the app', () => {
  expect(config.ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
});

test('asks iOS only for the permission to save an image, in both languages', () => {
  const usageKeys = Object.keys(config.ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  expect(usageKeys).toEqual(['NSPhotoLibraryAddUsageDescription']);
  expect(Object.keys(config.locales.fr.ios)).toEqual(usageKeys);
});

test('the privacy manifest has exactly the reasons that the installed dependencies declare', () => {
  const dependencyReasons = globSync(
    path.join(ROOT_DIRECTORY, 'node_modules/**/PrivacyInfo.xcprivacy'),
  ).flatMap((manifestPath) => readFileSync(manifestPath, 'utf8').match(REASON_CODE) ?? []);
  const declaredReasons = config.ios.privacyManifests.NSPrivacyAccessedAPITypes.flatMap(
    (api) => api.NSPrivacyAccessedAPITypeReasons,
  );

  expect(new Set(declaredReasons)).toEqual(new Set(dependencyReasons));
});

test('an EAS upload leaves out everything in the root .gitignore', () => {
  const readRules = (name) =>
    readFileSync(path.join(ROOT_DIRECTORY, name), 'utf8').match(/^[^#\s].*/gm);

  expect(readRules('.easignore')).toEqual(expect.arrayContaining([...readRules('.gitignore')]));
});

test('the store icon is 1024 pixels square and has no alpha channel', async () => {
  expect(await openAsset(config.icon).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test('the images that the system draws on a background are transparent', async () => {
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
  const splash = getPluginOptions('expo-splash-screen');
  const assetPaths = [
    foregroundImage,
    monochromeImage,
    splash.image,
    splash.dark.image,
    getPluginOptions('expo-notifications').icon,
    config.web.favicon,
  ];

  for (const assetPath of assetPaths) {
    expect(await openAsset(assetPath).stats(), assetPath).toMatchObject({ isOpaque: false });
  }
});
