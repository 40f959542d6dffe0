// Runs `expo prebuild`, and reads the Android and iOS projects that it generates.
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { keysWantedFrom } from '@/lib/keyboard/shortcuts';
import { scratchFolder } from '@/testing/helpers';

import { packageFile, ROOT } from './paths';

// Prebuild rewrites package.json, so it runs on a copy.
const { folder } = scratchFolder();
const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const expo = (tool, ...args) =>
  execFileSync(process.execPath, [packageFile('expo', `bin/${tool}`), ...args], {
    cwd: folder,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
const read = (file) => readFileSync(path.join(folder, file), 'utf8');

let manifest, plists;
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'modules'])
    cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  expo('cli', 'prebuild', '--no-install');
  manifest = read('android/app/src/main/AndroidManifest.xml');
  plists = readdirSync(path.join(folder, 'ios'), { recursive: true })
    .filter((name) => name.endsWith('Info.plist'))
    .map((name) => read(`ios/${name}`))
    .join('');
}, 300_000);

test('the apps ask for no permission that their features do not need', () => {
  const asked = manifest
    .match(/<uses-permission .*>/g)
    .filter((line) => !line.includes('"remove"'));
  expect(asked.map((line) => /\.(\w+)"/.exec(line)[1]).sort()).toEqual([
    'BILLING',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
  expect(plists.match(/(?<=<key>NS)\w+(?=UsageDescription)/g).sort()).toEqual([
    'Camera',
    'LocalNetwork',
    'Microphone',
    'PhotoLibrary',
    'SpeechRecognition',
  ]);
});

test('both take links and shared text', () => {
  expect(manifest).toContain('android:scheme="spanish-dictionary"');
  expect(manifest).toMatch(/action\.SEND"[^]*?android:mimeType="text\/plain"/);
  expect(plists).toContain('<string>spanish-dictionary</string>');
  expect(plists).toMatch(/NSExtensionActivationSupportsText<\/key>\s*<true\/>/);
});

test.each([
  ['android', ['modules/system-lookup/android', 'app.spanishdictionary.keys.HardwareKeysModule']],
  ['apple', ['SpotlightSubscriber', 'HardwareKeysModule']],
])("the project's own modules are linked on %s", (platform, parts) => {
  const linked = expo('autolinking', 'resolve', '--platform', platform, '--json');
  for (const part of parts) expect(linked).toContain(part);
});

test.each([
  'ios/HardwareKeysView.swift',
  'android/src/main/java/app/spanishdictionary/keys/HardwareKeysView.kt',
])('%s knows every key that a shortcut names', (file) => {
  const source = read(`modules/hardware-keys/${file}`);
  const codes = keysWantedFrom('page').map((name) => name.split('+').at(-1));
  expect(
    codes.filter((code) => !/^(Key|Digit).$/.test(code) && !source.includes(`"${code}"`)),
  ).toEqual([]);
});
