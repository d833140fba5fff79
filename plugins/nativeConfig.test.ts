import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '..');
const MODULE_SOURCE = path.join(PROJECT_ROOT, 'modules/linkhusk-device/android/src/main');

function runExpo(args, cwd) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1' };
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function listNames(elements = []) {
  return elements.map(({ $ }) => $['android:name']);
}

describe('introspection', () => {
  let android;
  let ios;
  let application;

  function listComponents() {
    return [...application.activity, ...application.service, ...application.receiver];
  }

  function findComponent(className) {
    return listComponents().find(({ $ }) => $['android:name'].endsWith(`.${className}`));
  }

  function findIntentFilter(className, action) {
    return findComponent(className)['intent-filter'].find((filter) =>
      listNames(filter.action).includes(action),
    );
  }

  function listPermissions(mergeRule) {
    return listNames(
      android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === mergeRule),
    );
  }

  beforeAll(() => {
    const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], PROJECT_ROOT));
    ({ android, ios } = config._internal.modResults);
    [application] = android.manifest.manifest.application;
  });

  test('Android requests only the expected permissions', () => {
    expect(listPermissions(undefined).sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  test.each([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('%s is removed from library manifests', (permission) => {
    expect(listPermissions('remove')).toContain(permission);
  });

  test('Android backup is off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('the %s rules exclude every domain', (section) => {
    const resourceName = application.$['android:dataExtractionRules'].slice(1);
    const rules = readFileSync(path.join(MODULE_SOURCE, `res/${resourceName}.xml`), 'utf8');
    const [sectionXml] = rules.match(new RegExp(`<${section}>.*</${section}>`, 's'));
    const domains = [...sectionXml.matchAll(/<exclude domain="(\w+)" path="\."/g)].map(
      (match) => match[1],
    );
    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });

  test('Firebase auto-initialization is off', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
  });

  test('the minimum API level provides the clip timestamp', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'android.minSdkVersion',
      value: '26',
    });
  });

  test('only the entry points that other apps start are exported', () => {
    const exported = listComponents().map(({ $ }) => [
      $['android:name'].split('.').at(-1),
      $['android:exported'],
    ]);
    expect(Object.fromEntries(exported)).toEqual({
      MainActivity: 'true',
      ProcessTextActivity: 'true',
      CleanNowTileService: 'true',
      CleanNowActivity: 'false',
      BootReceiver: 'false',
    });
  });

  test('every declared component has a Kotlin source file', () => {
    const classNames = listNames(listComponents()).filter((name) => name !== '.MainActivity');
    const missingClasses = classNames.filter(
      (name) => !existsSync(path.join(MODULE_SOURCE, 'java', `${name.replaceAll('.', '/')}.kt`)),
    );
    expect(missingClasses).toEqual([]);
  });

  test('the main activity opens the linkhusk scheme', () => {
    expect(findIntentFilter('MainActivity', 'android.intent.action.VIEW').data).toContainEqual({
      $: { 'android:scheme': 'linkhusk' },
    });
  });

  test.each([
    ['MainActivity', 'android.intent.action.SEND'],
    ['ProcessTextActivity', 'android.intent.action.PROCESS_TEXT'],
  ])('%s accepts only plain text for %s', (className, action) => {
    expect(findIntentFilter(className, action).data).toEqual([
      { $: { 'android:mimeType': 'text/plain' } },
    ]);
  });

  test('only the system can bind the tile', () => {
    expect(findComponent('CleanNowTileService').$['android:permission']).toBe(
      'android.permission.BIND_QUICK_SETTINGS_TILE',
    );
  });

  test('the boot receiver handles BOOT_COMPLETED', () => {
    expect(findIntentFilter('BootReceiver', 'android.intent.action.BOOT_COMPLETED')).toBeDefined();
  });

  test('the boot receiver is disabled by default', () => {
    expect(findComponent('BootReceiver').$['android:enabled']).toBe('false');
  });

  test('the launcher shortcut does not clear the main task', () => {
    expect(findComponent('CleanNowActivity').$['android:taskAffinity']).toBe('');
  });

  test('the app group is the only iOS entitlement', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.security.application-groups': ['group.app.linkhusk'],
    });
  });

  test('iOS has no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('iOS excludes stored data from backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('iOS opens the linkhusk scheme', () => {
    expect(ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
      'linkhusk',
    );
  });

  test('the iOS quick action is the cleanNow deep link', () => {
    expect(ios.infoPlist.UIApplicationShortcutItems).toMatchObject([
      { UIApplicationShortcutItemType: 'linkhusk://clean' },
    ]);
  });
});

/** Introspection skips the mods that write files, so these run prebuild in a copy. */
describe('prebuild', () => {
  let projectCopy;

  function readGeneratedFile(relativePath) {
    return readFileSync(path.join(projectCopy, relativePath), 'utf8');
  }

  beforeAll(() => {
    projectCopy = mkdtempSync(path.join(tmpdir(), 'linkhusk-prebuild-'));
    for (const entry of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
      cpSync(path.join(PROJECT_ROOT, entry), path.join(projectCopy, entry), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectCopy, 'node_modules'));
    runExpo(['prebuild', '--no-install'], projectCopy);
  });

  afterAll(() => rmSync(projectCopy, { recursive: true }));

  test('MainActivity discards a replayed intent before super.onCreate', () => {
    expect(readGeneratedFile('android/app/src/main/java/app/linkhusk/MainActivity.kt')).toMatch(
      /discardReplayedIntent\(this, savedInstanceState\).*super\.onCreate/s,
    );
  });

  test('the launcher shortcut targets CleanNowActivity', () => {
    expect(readGeneratedFile('android/app/src/main/res/xml/shortcuts.xml')).toContain(
      'android:targetPackage="app.linkhusk" android:targetClass="app.linkhusk.device.CleanNowActivity"',
    );
  });

  test('the drawable that the tile and the ongoing notification use exists', () => {
    expect(
      existsSync(
        path.join(projectCopy, 'android/app/src/main/res/drawable-mdpi/notification_icon.png'),
      ),
    ).toBe(true);
  });

  test('the share extension does not run a script in the shared page', () => {
    expect(readGeneratedFile('ios/CleanwithLinkhusk/ShareExtension-Info.plist')).not.toMatch(
      /JavaScriptPreprocessing|SupportsWebPage/,
    );
  });
});
