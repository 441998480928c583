import { compileModsAsync } from 'expo/config-plugins';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import withAndroidBackupRules from '../withAndroidBackupRules';

const projectRoot = mkdtempSync(join(tmpdir(), 'orderleaf-plugin-'));
const mainDirectory = join(projectRoot, 'android/app/src/main');
const manifestPath = join(mainDirectory, 'AndroidManifest.xml');

beforeAll(async () => {
  mkdirSync(mainDirectory, { recursive: true });
  writeFileSync(manifestPath, '<manifest><application android:name=".MainApplication"/></manifest>');
  await compileModsAsync(withAndroidBackupRules({ name: 'App', slug: 'app' }), { projectRoot, platforms: ['android'] });
});

afterAll(() => rmSync(projectRoot, { recursive: true }));

it.each([
  ['fullBackupContent', 'full-backup-content'],
  ['dataExtractionRules', 'cloud-backup'],
])('excludes the attachments in the rules that android:%s refers to', (attribute, parentElement) => {
  const [, resourceName] = readFileSync(manifestPath, 'utf8').match(`android:${attribute}="@(xml/\\w+)"`);

  const rules = readFileSync(join(mainDirectory, `res/${resourceName}.xml`), 'utf8').replace(/\n\s*/g, '');

  expect(rules).toContain(`<${parentElement}><exclude domain="file" path="attachments/"/></${parentElement}>`);
});
