// Writes the third-party notices that the About screen shows. Run `npm run bundle` first: its
// source maps tell the packages that ship from the build tools that are installed with them.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { listBundledPackageDirectories, readJson } from './bundleOutput.mjs';

const OUTPUT_PATH = 'assets/licenses.json';
const FONT_LICENSE_PATHS = {
  Fraunces: 'assets/fonts/Fraunces-OFL.txt',
  'Plus Jakarta Sans': 'assets/fonts/PlusJakartaSans-OFL.txt',
};
const TERMS_START_PATTERN =
  /^(Permission (is hereby|to use)|Redistribution and|This Font Software)/m;

/** Splits a license file into its copyright lines and its terms, which many packages share. */
function parseLicenseFile(path) {
  const content = readFileSync(path, 'utf8');
  const termsIndex = Math.max(content.search(TERMS_START_PATTERN), 0);
  const copyrightLines = content.slice(0, termsIndex).match(/.*copyright.*/gi) ?? [];
  return {
    copyright: copyrightLines.map(line => line.trim()).join('\n'),
    text: content.slice(termsIndex),
  };
}

function readStandardText(license) {
  return readFileSync(`scripts/licenses/${license}.txt`, 'utf8');
}

/** For packages that are published without the license file of their repository. */
function inferCopyright({ name, author }) {
  const isFromMeta = /^(@react-native\/|metro-)/.test(name);
  const holder = isFromMeta ? 'Meta Platforms, Inc. and affiliates.' : (author.name ?? author);
  return `Copyright (c) ${holder.replace(/ [<(].*/, '')}`;
}

function readPackageNotice(directory) {
  const manifest = readJson(`${directory}/package.json`);
  const license = manifest.license ?? manifest.licenses[0].type;
  const fileName = readdirSync(directory).find(name => /^licen[cs]e/i.test(name));
  const terms = fileName
    ? parseLicenseFile(`${directory}/${fileName}`)
    : { copyright: inferCopyright(manifest), text: readStandardText(license) };
  return { name: manifest.name, version: manifest.version, license, ...terms };
}

function collectNotices() {
  const dependencyNames = Object.keys(readJson('package.json').dependencies);
  const notices = [
    ...listBundledPackageDirectories().sort().map(readPackageNotice),
    ...dependencyNames.map(name => readPackageNotice(`node_modules/${name}`)),
    ...readJson('scripts/licenses/nativeLibraries.json').map(library => ({
      ...library,
      text: readStandardText(library.license),
    })),
    ...Object.entries(FONT_LICENSE_PATHS).map(([name, path]) => ({
      name,
      license: 'OFL-1.1',
      ...parseLicenseFile(path),
    })),
  ];
  const noticesByName = new Map(notices.map(notice => [notice.name, notice]));
  const collator = new Intl.Collator('en');
  return [...noticesByName.values()].sort((left, right) => collator.compare(left.name, right.name));
}

/** Removes hard line breaks, so that paragraphs wrap to the width of the screen. */
function unwrapParagraphs(text) {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.replace(/(\s|-{3,})+/g, ' ').trim()).join('\n\n');
}

function groupByText(notices) {
  const groupsByText = new Map();
  for (const { name, version = '', license, copyright, text: wrappedText } of notices) {
    const text = unwrapParagraphs(wrappedText);
    const group = groupsByText.get(text) ?? { license, text, packages: [] };
    group.packages.push({ name, version, copyright });
    groupsByText.set(text, group);
  }
  return [...groupsByText.values()];
}

const notices = collectNotices();
writeFileSync(OUTPUT_PATH, `${JSON.stringify(groupByText(notices), null, 2)}\n`);
console.log(`Wrote ${notices.length} notices to ${OUTPUT_PATH}`);
