import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'kyokacho-prebuild-'));

function runTool(...parameters: string[]): string {
  return execFileSync('npx', parameters, { encoding: 'utf8' });
}

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/** Generates the projects in a copy, because prebuild rewrites package.json. */
function generateProjects(): void {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runTool(
    'expo',
    'prebuild',
    projectDirectory,
    '--no-install',
    '--template',
    path.resolve('node_modules/expo/template.tgz'),
  );
}

function listPermissions(manifest: string): { name: string; isRemoved: boolean }[] {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)].map(
    ([element, name]) => ({ name, isRemoved: element.includes('tools:node="remove"') }),
  );
}

/** Reads the manifests of the linked libraries, which Gradle merges into the app's. */
function readLibraryManifests(): string[] {
  const resolveLinks = (command: string) =>
    JSON.parse(runTool('expo-modules-autolinking', command, '--platform', 'android', '--json'));
  const directories: string[] = [
    ...resolveLinks('resolve').modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(resolveLinks('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  return directories
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

function checkAndroidProject(): void {
  const mainManifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const libraryManifests = readLibraryManifests();
  const permissions = [mainManifest, ...libraryManifests].flatMap(listPermissions);
  const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);

  assert.notEqual(libraryManifests.length, 0, 'Autolinking must list at least one library manifest');
  assert.deepEqual(
    permissions.filter(({ name }) => !removedNames.includes(name)),
    [],
  );
  // From Android 12, allowBackup governs cloud backup only. Extraction rules could block device transfer.
  assert.match(mainManifest, /android:allowBackup="false"/);
  assert.doesNotMatch(mainManifest, /android:dataExtractionRules/);
  for (const buildType of ['debug', 'debugOptimized']) {
    assert.match(
      readProjectFile(`android/app/src/${buildType}/AndroidManifest.xml`),
      /<uses-permission android:name="android.permission.INTERNET"\/>/,
    );
  }
}

function checkIosProject(): void {
  assert.doesNotMatch(
    readProjectFile('ios/Kyokacho/Info.plist'),
    /UsageDescription|UIBackgroundModes|UIFileSharingEnabled/,
  );
  assert.doesNotMatch(readProjectFile('ios/Kyokacho/Kyokacho.entitlements'), /<key>/);
  assert.match(readProjectFile('ios/Kyokacho/AppDelegate.swift'), /isExcludedFromBackup = true/);
}

try {
  generateProjects();
  checkAndroidProject();
  checkIosProject();
  console.log('The release projects request no permission and keep the database out of cloud backups');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
