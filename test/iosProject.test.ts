import { readdirSync, readFileSync } from 'node:fs';
import plist from 'plist';
import { version } from '../package.json';
import palette from '../theme/palette.json';

const readText = path => readFileSync(`ios/${path}`, 'utf8');

const project = readText('Ferrule.xcodeproj/project.pbxproj');
const info = plist.parse(readText('Ferrule/Info.plist'));
const privacy = plist.parse(readText('Ferrule/PrivacyInfo.xcprivacy'));

/** Returns the distinct values that the setting has across all build configurations. */
function getBuildSettingValues(name) {
  const assignments = [...project.matchAll(new RegExp(`${name} = (.*);`, 'g'))];
  return [...new Set(assignments.map(([, value]) => value))];
}

function listBundledResources() {
  const [phase] = project.match(/isa = PBXResourcesBuildPhase;[^}]*/);
  return [...phase.matchAll(/(\S+) in Resources/g)].map(([, name]) => name);
}

test('the version is that of package.json', () => {
  expect(getBuildSettingValues('MARKETING_VERSION')).toEqual([version]);
});

test('the project and its pods target iOS 15.5', () => {
  expect(getBuildSettingValues('IPHONEOS_DEPLOYMENT_TARGET')).toEqual(['15.5']);
  expect(readText('Podfile')).toContain("platform :ios, '15.5'");
});

test('usage descriptions cover only the APIs that the photo picker links', () => {
  const descriptions = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('photos'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('photos'),
  });
});

describe('the privacy manifest', () => {
  test('is bundled', () => {
    expect(listBundledResources()).toContain('PrivacyInfo.xcprivacy');
  });

  test('declares no tracking and no collected data', () => {
    expect(privacy).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
  });

  test.each([
    ['FileTimestamp', 'C617.1'],
    ['DiskSpace', 'E174.1'],
  ])('declares the %s API that react-native-fs links', (category, reason) => {
    expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: [reason],
    });
  });
});

test.each(readdirSync('assets/fonts').filter(name => name.endsWith('.ttf')))(
  'the font %s is linked',
  name => {
    expect(listBundledResources()).toContain(name);
    expect(info.UIAppFonts).toContain(name);
  },
);

test('the splash has the light and dark page colors of the palette', () => {
  const { colors } = JSON.parse(readText('Ferrule/Images.xcassets/Page.colorset/Contents.json'));
  const hexColors = colors
    .map(entry => entry.color.components)
    .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));
  expect(hexColors).toEqual([palette.light.page, palette.dark.page]);
});
