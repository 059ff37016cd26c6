import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { dependencies, version } from '../package.json';
import palette from '../theme/palette.json';

const SOURCE_DIRECTORY = 'android/app/src';
const MAIN_MANIFEST = `${SOURCE_DIRECTORY}/main/AndroidManifest.xml`;
const RELEASE_MANIFEST = `${SOURCE_DIRECTORY}/release/AndroidManifest.xml`;

const buildScript = readFileSync('android/app/build.gradle', 'utf8');

function readXml(path) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: name => name === 'uses-permission' || name === 'color',
  });
  return parser.parse(readFileSync(path));
}

function readPermissions(manifestPath) {
  return readXml(manifestPath).manifest['uses-permission'] ?? [];
}

/** Only direct dependencies are autolinked. */
function listDependencyManifests() {
  return Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main`)
    .concat('node_modules/react-native/ReactAndroid/src/main')
    .filter(directory => existsSync(directory))
    .flatMap(directory =>
      readdirSync(directory)
        .filter(name => name.startsWith('AndroidManifest'))
        .map(name => `${directory}/${name}`),
    );
}

test('the release build removes every permission that the app or a dependency declares', () => {
  const declaredNames = [MAIN_MANIFEST, RELEASE_MANIFEST, ...listDependencyManifests()]
    .flatMap(readPermissions)
    .filter(permission => permission.node !== 'remove')
    .map(permission => permission.name);
  const removedNames = [MAIN_MANIFEST, RELEASE_MANIFEST]
    .flatMap(readPermissions)
    .filter(permission => permission.node === 'remove')
    .map(permission => permission.name);

  // react-native-fs declares this one, which shows that dependencies were read.
  expect(declaredNames).toContain('android.permission.WRITE_EXTERNAL_STORAGE');
  expect(declaredNames.filter(name => !removedNames.includes(name))).toEqual([]);
});

test('cloud backup is off', () => {
  expect(readXml(MAIN_MANIFEST).manifest.application.allowBackup).toBe('false');
});

test('a device transfer includes the directory of the database and the photos', () => {
  const rules = readXml(`${SOURCE_DIRECTORY}/main/res/xml/data_extraction_rules.xml`);
  expect(rules['data-extraction-rules']['device-transfer']).toEqual({
    include: { domain: 'file', path: '.' },
  });
});

test('the release build is signed only with the release key', () => {
  expect(buildScript.match(/signingConfig\b.*/g)).toEqual([
    'signingConfig = signingConfigs.findByName("release")',
  ]);
});

test('the version is that of package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test.each(readdirSync('assets/fonts').filter(name => name.endsWith('.ttf')))(
  'the font %s is linked',
  name => {
    const linkedFont = readFileSync(`${SOURCE_DIRECTORY}/main/assets/fonts/${name}`);
    expect(linkedFont.equals(readFileSync(`assets/fonts/${name}`))).toBe(true);
  },
);

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('the %s theme uses the colors of the palette', (scheme, directory) => {
  const { resources } = readXml(`${SOURCE_DIRECTORY}/main/res/${directory}/colors.xml`);
  const colors = Object.fromEntries(resources.color.map(color => [color.name, color['#text']]));
  expect(colors).toMatchObject({ page: palette[scheme].page, accent: palette[scheme].accent });
});
