import { readFileSync } from 'node:fs';

export const PLATFORMS = ['android', 'ios'];

export const BUNDLE_DIRECTORY = 'build/bundle';

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

export function getBundlePaths(platform) {
  return {
    bundle: `${BUNDLE_DIRECTORY}/${platform}.jsbundle`,
    sourceMap: `${BUNDLE_DIRECTORY}/${platform}.jsbundle.map`,
    bytecode: `${BUNDLE_DIRECTORY}/${platform}.hbc`,
    assets: `${BUNDLE_DIRECTORY}/${platform}-assets`,
  };
}

export function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Returns the directory of every npm package that has a module in either bundle. */
export function listBundledPackageDirectories() {
  const directories = PLATFORMS.flatMap(
    platform => readJson(getBundlePaths(platform).sourceMap).sources,
  ).flatMap(source => source.replaceAll('\\', '/').match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []);
  return [...new Set(directories)];
}
