// No test can build ios/ or android/, so these read them.
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { displayName, name } from '../../app.json';
import { version } from '../../package.json';
import { PICTURES, TEXTS } from '../icons/assets';
import { NATIVE_LIBRARIES } from './reactNative';

const IDENTIFIER = 'app.hindcast';
const MAIN = 'android/app/src/main';

const read = (path) => readFileSync(path, 'utf8').replace(/<!--.*?-->/gs, '');
const all = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match[1]);

const manifest = read(`${MAIN}/AndroidManifest.xml`);
const gradle = read('android/app/build.gradle');
const activity = read(`${MAIN}/java/app/hindcast/MainActivity.kt`);
const xcode = read('ios/Hindcast.xcodeproj/project.pbxproj');
const info = read('ios/Hindcast/Info.plist');
const scene = read('ios/Hindcast/SceneDelegate.swift');

const iosResources = all(xcode.match(/Begin PBXResourcesBuildPhase.*End PBXRes/s)[0], /\* (\S+) in Resources/g);

/** The strings under a key of Info.plist. */
function infoStrings(key) {
  const [, value] = info.match(new RegExp(`<key>${key}</key>(.*?)<key>`, 's'));
  return all(value, /<string>(.*?)</g);
}

test('both carry the name, identifier and version of the app', () => {
  expect(infoStrings('CFBundleDisplayName')).toEqual([displayName]);
  expect(read(`${MAIN}/res/values/strings.xml`)).toContain(`"app_name">${displayName}<`);
  expect(scene).toContain(`withModuleName: "${name}"`);
  expect(activity).toContain(`getMainComponentName(): String = "${name}"`);
  expect(all(xcode, /PRODUCT_BUNDLE_IDENTIFIER = (.*);/g)).toEqual([IDENTIFIER, IDENTIFIER]);
  expect(all(gradle, /(?:namespace|applicationId) "(.*)"/g)).toEqual([IDENTIFIER, IDENTIFIER]);
  expect(all(xcode, /MARKETING_VERSION = (.*);/g)).toEqual([version, version]);
  const [build] = all(gradle, /versionCode (\d+)/g);
  expect(all(xcode, /CURRENT_PROJECT_VERSION = (.*);/g)).toEqual([build, build]);
});

test('both are portrait on phones and tablets', () => {
  expect(infoStrings('UISupportedInterfaceOrientations')).toEqual(['UIInterfaceOrientationPortrait']);
  expect(info).not.toContain('Landscape');
  expect(info).toMatch(/UIRequiresFullScreen<\/key>\s*<true/);
  expect(manifest).toContain('android:screenOrientation="portrait"');
  expect(manifest).toMatch(/ALLOW_RESTRICTED_RESIZABILITY"\s+android:value="true"/);
  expect(read('android/build.gradle')).toContain('targetSdkVersion = 36');
});

describe('fonts', () => {
  const families = all(read('src/ui/theme.ts'), /'(Inter-\w+)'/g);

  test('iOS bundles a file whose PostScript name is each family of the theme', () => {
    const paths = all(xcode, /path = "\.\.\/(node_modules\/.*\.ttf)"/g);
    const files = paths.map((path) => path.split('/').pop());
    expect(infoStrings('UIAppFonts')).toEqual(files);
    expect(iosResources).toEqual(expect.arrayContaining(files));
    const isNamed = (path, family) => readFileSync(path).includes(Buffer.from(family, 'utf16le').swap16());
    expect(paths.map((path) => families.find((family) => isNamed(path, family)))).toEqual(families);
  });

  test('Android copies a file for each family of the theme', () => {
    const weights = all(gradle, /"(\d00[A-Z]\w+)"/g);
    expect(weights.map((weight) => `Inter-${weight.slice(3)}`)).toEqual(families);
    const [path] = all(gradle, /"\.\.\/\.\.\/(node_modules\/.*\.ttf)"/g);
    expect(weights.filter((weight) => !existsSync(path.replaceAll('${weight}', weight)))).toEqual([]);
  });
});

describe('icons and launch screens', () => {
  test.each(Object.entries(TEXTS))('%s follows the mark and the palette', (path, text) => {
    expect(read(path)).toBe(text);
  });

  test.each(PICTURES)('$path is $pixels pixels square', ({ path, pixels }) => {
    const png = readFileSync(path);
    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([pixels, pixels]);
  });

  test('the App Store icon has no alpha channel', () => {
    const [COLOR_TYPE_BYTE, RGB] = [25, 2];
    expect(readFileSync('ios/Hindcast/Images.xcassets/AppIcon.appiconset/icon.png')[COLOR_TYPE_BYTE]).toBe(RGB);
  });

  test('every Android resource that is named exists', () => {
    const files = readdirSync(`${MAIN}/res`, { recursive: true }).filter((path) => path.includes('.'));
    const xml = files
      .filter((path) => path.endsWith('.xml'))
      .reduce((text, path) => text + read(`${MAIN}/res/${path}`), manifest);
    const defined = [
      ...files.map((path) => path.replace(/(-.*)?\/(\w+)\.\w+$/, '/$2')),
      ...Array.from(xml.matchAll(/<(color|string|style) name="(\w+)"/g), ([, kind, id]) => `${kind}/${id}`),
    ];
    const named = all(xml, /@(\w+\/\w+)/g);
    expect(named).toEqual(expect.arrayContaining(['drawable/mark_monochrome', 'style/LaunchTheme']));
    expect(named.filter((resource) => !defined.includes(resource))).toEqual([]);
  });

  test('what shows before the first frame is dark', () => {
    expect(read('ios/Hindcast/LaunchScreen.storyboard')).toContain('key="backgroundColor" name="LaunchBackground"');
    expect(scene).toContain('rootView.backgroundColor = UIColor(named: "LaunchBackground")');
    const backgrounds = all(read(`${MAIN}/res/values/styles.xml`), /"android:window\w*Background".*>(.*)</g);
    expect(new Set(backgrounds)).toEqual(new Set(['@color/launch_background', '@drawable/launch_screen']));
  });
});

describe('privacy', () => {
  test('INTERNET is the only Android permission once the libraries’ manifests are merged', () => {
    const manifests = NATIVE_LIBRARIES.flatMap((library) => {
      const folder = `node_modules/${library}/android/src/main`;
      return readdirSync(folder).flatMap((file) =>
        file.startsWith('AndroidManifest') ? read(`${folder}/${file}`) : [],
      );
    });
    const asked = all(manifest + manifests.join(), /<uses-permission[^>]*android:name="(.*?)"/g);
    const removed = all(manifest, /<uses-permission android:name="(.*?)" tools:node="remove"/g);
    expect(manifests.length).toBeGreaterThanOrEqual(NATIVE_LIBRARIES.length);
    expect(asked.filter((permission) => !removed.includes(permission))).toEqual(['android.permission.INTERNET']);
  });

  test('sharing has what it needs, and iOS asks for nothing else', () => {
    expect(manifest).toMatch(/<queries>\s*<package android:name="com.google.android.gm"/);
    expect(all(info, /<key>NS(\w+)UsageDescription<\/key>\s*<string>\w/g)).toEqual(['PhotoLibraryAdd', 'PhotoLibrary']);
    expect(info.match(/UsageDescription/g)).toHaveLength(2);
  });

  test('the privacy manifest collects nothing, and covers each kind of call that a library declares', () => {
    const privacy = read('ios/Hindcast/PrivacyInfo.xcprivacy');
    const kinds = (text) => all(text, /NSPrivacyAccessedAPICategory(\w+)/g);
    const declared = NATIVE_LIBRARIES.flatMap((library) =>
      ['ios', 'apple'].map((folder) => `node_modules/${library}/${folder}/PrivacyInfo.xcprivacy`),
    ).filter(existsSync);
    expect(declared).not.toEqual([]);
    expect(kinds(privacy)).toEqual(expect.arrayContaining(declared.map(read).flatMap(kinds)));
    expect(privacy).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
    expect(privacy).toMatch(/NSPrivacyTracking<\/key>\s*<false/);
    expect(iosResources).toContain('PrivacyInfo.xcprivacy');
  });

  test('nothing is backed up', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(read('ios/Hindcast/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });

  test('no key, password or team is in the projects', () => {
    expect(readdirSync('android/app').filter((file) => /\.(keystore|jks)$/.test(file))).toEqual([]);
    expect(gradle).not.toMatch(/Password\s+["']/);
    expect(xcode).not.toContain('DEVELOPMENT_TEAM');
  });
});
