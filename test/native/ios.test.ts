import { readFileSync } from 'node:fs';
import { requireWithNode } from '../../dev/requireWithNode';
import { version } from '../../package.json';

const { IOSConfig } = requireWithNode('expo/config-plugins');
const plist = requireWithNode('@expo/plist').default;

const appDelegateSource = readFileSync('ios/Trilane/AppDelegate.swift', 'utf8');
const infoPlist = readPlist('Info.plist');

function readPlist(fileName) {
  return plist.parse(readFileSync(`ios/Trilane/${fileName}`, 'utf8'));
}

function readXcodeProject() {
  return IOSConfig.XcodeUtils.getPbxproj(process.cwd());
}

test('permits no cleartext traffic', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('lets only a debug build reach Metro over HTTP', () => {
  const phases = Object.values(readXcodeProject().hash.project.objects.PBXShellScriptBuildPhase);

  const scripts = phases
    .filter(phase => phase.shellScript?.includes('NSAllowsLocalNetworking true'))
    .map(phase => JSON.parse(phase.shellScript));

  expect(scripts).toEqual([expect.stringMatching(/^if \[ "\$CONFIGURATION" = Debug \]; then/)]);
});

test('declares only the background mode of the sync task', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['processing']);
});

test('asks for no protected resource other than Face ID', () => {
  const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

  expect(usageKeys).toEqual(['NSFaceIDUsageDescription']);
});

test('has the version of package.json', () => {
  expect(infoPlist.CFBundleShortVersionString).toBe(version);
});

test('declares no tracking and no collected data', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('copies the privacy manifest into the app', () => {
  const project = readXcodeProject();

  const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid);

  expect(files.map(file => file.comment)).toContain('PrivacyInfo.xcprivacy in Resources');
});

test.each([
  ['disables the HTTP cache', 'disableHTTPCache', 'urlCache = nil'],
  ['excludes the database from backups', 'createDatabaseDirectory', 'isExcludedFromBackup = true'],
  ["covers the app switcher's snapshot", 'showSnapshotCover', 'window.addSubview(cover.view)'],
])('%s', (_behavior, methodName, expectedStatement) => {
  expect(appDelegateSource).toMatch(new RegExp(`^ +${methodName}\\(\\)$`, 'm'));
  expect(appDelegateSource).toContain(expectedStatement);
});
