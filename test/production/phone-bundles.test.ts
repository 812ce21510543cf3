import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { exportProductionApp } from '../support/production-export.ts';

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const EXPORT_TIMEOUT_MS = 1_200_000;
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tracker-export-'));

beforeAll(() => exportProductionApp(['ios', 'android'], outputDirectory), EXPORT_TIMEOUT_MS);
afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s export of the production entry', (platform) => {
  const readOutput = (extension) =>
    readFileSync(globSync(`${outputDirectory}/**/${platform}/*.${extension}`)[0]);
  const listProjectSources = () =>
    JSON.parse(readOutput('hbc.map')).sources.filter((source) => !source.includes('node_modules/'));

  test('is Hermes bytecode', () => {
    expect(readOutput('hbc').readBigUInt64LE(0)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('holds the real adapters', () => {
    const fileNames = listProjectSources().map((source) => path.basename(source));

    expect(fileNames).toEqual(
      expect.arrayContaining([
        'keychain.ts',
        'expo-apple-sign-in.tsx',
        'expo-purchase-store.ts',
        'expo-push-notifications.ts',
      ]),
    );
  });

  test('holds no module of dev, test, server or the browser', () => {
    expect(
      listProjectSources().filter((source) => /(^|\/)(dev|test|server)\/|\.web\./.test(source)),
    ).toEqual([]);
  });

  test('has the strings of the app and none of a stand-in', () => {
    const bytecode = readOutput('hbc');

    expect(
      ['account-secret', 'createStandIn', 'standInUrl'].filter((marker) =>
        bytecode.includes(marker),
      ),
    ).toEqual(['account-secret']);
  });
});
