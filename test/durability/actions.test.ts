import { readFileSync, readdirSync } from 'node:fs';
import ts from 'typescript';
import { ACTIONS } from './actions';

const READ_ONLY_NAME = /^(count|find|get|list|load|open|review|search)[A-Z]/;
/** Swept as part of restoreBackup and sweepOrphanedFiles. */
const INTERNAL_SERVICES = ['removeUnreferencedPhotoFiles'];

/** The top-level exports of a file, each as its name and its source text. */
function listExports(path) {
  const file = ts.createSourceFile(path, readFileSync(path, 'utf8'), ts.ScriptTarget.Latest);
  return file.statements.flatMap(statement => {
    const source = statement.getText(file);
    const name = /^export (?:async function|function|const) (\w+)/.exec(source)?.[1];
    return name ? [{ name, source }] : [];
  });
}

/** A service counts as writing unless its name says that it reads and it opens no transaction. */
function isWritingService({ name, source }) {
  return (
    source.includes('runTransaction') ||
    (source.includes('ServiceContext') && !READ_ONLY_NAME.test(name))
  );
}

test('ACTIONS has every service that writes', () => {
  const serviceNames = readdirSync('services', { recursive: true, encoding: 'utf8' })
    .filter(path => /(?<!\.test)\.ts$/.test(path))
    .flatMap(path => listExports(`services/${path}`))
    .filter(isWritingService)
    .map(({ name }) => name);
  const actionNames = ACTIONS.map(({ name }) => name);

  expect(serviceNames.filter(name => !actionNames.includes(name))).toEqual(INTERNAL_SERVICES);
});
