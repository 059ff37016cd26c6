// Builds the release JavaScript for both phones and compiles it to Hermes bytecode, as Gradle and
// Xcode do. Arguments are passed to `react-native bundle`, for example `--max-workers 2`.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import {
  BUNDLE_DIRECTORY,
  getBundlePaths,
  listBundledPackageDirectories,
  PLATFORMS,
  readJson,
} from './bundleOutput.mjs';

const MAX_BYTECODE_MEGABYTES = 7.5;
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform, paths) {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${paths.bundle}`,
      `--sourcemap-output=${paths.sourceMap}`,
      `--assets-dest=${paths.assets}`,
      ...process.argv.slice(2),
    ],
    { stdio: 'inherit' },
  );
}

function compileBytecode(paths) {
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', paths.bytecode, paths.bundle],
    { stdio: 'inherit' },
  );
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

function checkBytecodeSize(path) {
  const megabytes = statSync(path).size / 1e6;
  console.log(`${path}: ${megabytes.toFixed(2)} MB`);
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    reportFailure(`${path} exceeds the limit of ${MAX_BYTECODE_MEGABYTES} MB`);
  }
}

function checkLicenseNotices() {
  const notices = readJson('assets/licenses.json').flatMap(group => group.packages);
  for (const directory of listBundledPackageDirectories()) {
    const { name } = readJson(`${directory}/package.json`);
    if (!notices.some(notice => notice.name === name)) {
      reportFailure(`${name} is missing from assets/licenses.json. Run "npm run licenses".`);
    }
  }
}

mkdirSync(BUNDLE_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  const paths = getBundlePaths(platform);
  buildBundle(platform, paths);
  compileBytecode(paths);
  checkBytecodeSize(paths.bytecode);
}
checkLicenseNotices();
