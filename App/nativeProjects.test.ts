// No compiler notices when the native projects fall behind the assets or the JavaScript.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

import { UI_LANGUAGES } from '@tapeko/data/languages';
import { linkPath } from '@tapeko/data/links';

import { dependencies } from './package.json';

const read = file => readFileSync(path.join(__dirname, file), 'utf8');
const list = folder => readdirSync(path.join(__dirname, folder));
const exists = file => existsSync(path.join(__dirname, file));

const TAG_LINK_PREFIXES = ['memo', 'share', 'place'].map(
  kind => `/${linkPath({ kind, id: '' })}`,
);

const fonts = list('assets/fonts').filter(name => name.endsWith('.ttf'));
const sounds = list('assets/sounds').filter(name => name.endsWith('.wav'));

describe('the iOS project', () => {
  const project = read('ios/Tapeko.xcodeproj/project.pbxproj');
  const info = plist.parse(read('ios/Tapeko/Info.plist'));
  const translations = JSON.parse(read('ios/Tapeko/InfoPlist.xcstrings'));
  const permissionTexts = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );

  test.each([
    ...fonts,
    ...sounds,
    'InfoPlist.xcstrings',
    'PrivacyInfo.xcprivacy',
  ])('copies %s into the app', name => {
    expect(project).toContain(`/* ${name} in Resources */,`);
  });

  test('loads the text fonts and the icon font', () => {
    expect(info.UIAppFonts).toEqual([...fonts, 'MaterialDesignIcons.ttf']);
  });

  test('declares every interface language', () => {
    expect(info.CFBundleLocalizations).toEqual(UI_LANGUAGES);
  });

  test.each(permissionTexts)('has %s in every language', key => {
    const languages = Object.keys(translations.strings[key].localizations);

    expect(new Set(languages)).toEqual(new Set(UI_LANGUAGES));
  });

  test('drops an invitation from a tag that launches the app', () => {
    expect(read('ios/Tapeko/SceneDelegate.swift')).toContain(
      '&& !isInvitationFromTag($0)',
    );
  });

  test('drops an invitation from a tag while the app runs', () => {
    expect(read('ios/Tapeko/SceneDelegate.swift')).toContain(
      'if isInvitationFromTag(userActivity) { return }',
    );
  });

  test("is entitled to NFC tags and our domain's links alone", () => {
    expect(plist.parse(read('ios/Tapeko/Tapeko.entitlements'))).toEqual({
      'com.apple.developer.associated-domains': ['applinks:$(APP_DOMAIN)'],
      'com.apple.developer.nfc.readersession.formats': ['TAG'],
    });
  });
});

describe('the Android project', () => {
  const xml = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: name => ['uses-permission', 'data'].includes(name),
  });
  const { manifest } = xml.parse(
    read('android/app/src/main/AndroidManifest.xml'),
  );
  const permissions = manifest['uses-permission'];
  const pathPrefixesOf = activity =>
    activity['intent-filter']
      .flatMap(filter => filter.data ?? [])
      .flatMap(data => data.pathPrefix ?? []);
  const shortName = ({ name }) => name.replace('android.permission.', '');

  test('packs the folder of fonts and sounds', () => {
    expect(read('android/app/build.gradle')).toContain(
      'assets.srcDir("../../assets")',
    );
  });

  test('draws the same icon as icon.svg', () => {
    const { svg } = xml.parse(read('assets/icon.svg'));
    const { vector } = xml.parse(
      read('android/app/src/main/res/drawable/ic_launcher_foreground.xml'),
    );

    expect(vector.group.path.map(shape => shape.pathData)).toEqual(
      svg.path.map(shape => shape.d),
    );
  });

  test('opens tapped tag links and family invitations', () => {
    expect(pathPrefixesOf(manifest.application.activity)).toEqual([
      ...TAG_LINK_PREFIXES,
      '/f/',
    ]);
  });

  test('has an NDEF filter for tag links alone', () => {
    expect(pathPrefixesOf(manifest.application['activity-alias'])).toEqual(
      TAG_LINK_PREFIXES,
    );
  });

  test('keeps its activity when a Bluetooth keyboard connects', () => {
    expect(manifest.application.activity.configChanges.split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });

  test('asks only for the permissions that the app needs', () => {
    const asked = permissions.filter(({ node }) => node !== 'remove');

    expect(asked.map(shortName)).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'NFC',
      'RECORD_AUDIO',
      'VIBRATE',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ]);
  });

  test('keeps or removes by name each permission that a library brings', () => {
    const brought = Object.keys(dependencies)
      .map(
        name => `../node_modules/${name}/android/src/main/AndroidManifest.xml`,
      )
      .filter(exists)
      .flatMap(file => xml.parse(read(file)).manifest['uses-permission'] ?? []);

    expect(permissions.map(shortName)).toEqual(
      expect.arrayContaining(brought.map(shortName)),
    );
  });

  test('keeps memos out of the cloud backup', () => {
    expect(manifest.application.allowBackup).toBe('false');
  });
});
