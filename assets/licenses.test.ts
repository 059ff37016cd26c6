import { readFileSync, statSync } from 'node:fs';
import { dependencies } from '../package.json';
import licenses from './licenses.json';

const notices = licenses.flatMap(group => group.packages);

function readInstalledVersion(name) {
  return JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8')).version;
}

test('lists every runtime dependency at its installed version', () => {
  const listedPackages = notices.map(({ name, version }) => `${name}@${version}`);
  const missingPackages = Object.keys(dependencies)
    .map(name => `${name}@${readInstalledVersion(name)}`)
    .filter(installedPackage => !listedPackages.includes(installedPackage));
  expect(missingPackages).toEqual([]);
});

test.each(['Fraunces', 'Plus Jakarta Sans', 'SQLite', 'miniature-paints'])('lists %s', name => {
  expect(notices.map(notice => notice.name)).toContain(name);
});

test('names a copyright holder for everything but SQLite, which has none', () => {
  expect(notices.filter(notice => !notice.copyright).map(notice => notice.name)).toEqual([
    'SQLite',
  ]);
});

test('stays under 100 kB', () => {
  expect(statSync('assets/licenses.json').size).toBeLessThan(100_000);
});
