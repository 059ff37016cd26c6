import { UserFacingError } from '../../domain/errors';
import { restoreBackup, restoreOverUnreadableDatabase } from '../../services/backup/restoreBackup';
import { DATABASE_NAME, isUnreadableDatabase } from '../../services/databaseFiles';
import { sweepOrphanedFiles } from '../../services/orphanedFiles';
import { getPhotoPath } from '../../services/photos/photoFiles';
import { openServiceContext, resetUnreadableDatabase } from '../../services/startup';
import { createArchive, pickArchive } from '../backups';
import { addBottle } from '../builders';
import { createFilledContext } from '../filledLibrary';
import { RELEASED_DATABASE_NAMES, createPlatformWithDatabase } from '../fixtures/releasedFormats';
import { UNREADABLE_BYTES, corruptDatabase, readStoredData } from '../storedData';
import { readRows } from '../testContext';
import { createTestPlatform } from '../testPlatform';
import { ACTIONS } from './actions';
import { clonePlatform } from './clonePlatform';
import { NO_FAILURE, PARTIAL_CONTENT, installFailureInjection } from './failureInjection';

const ID_PATTERN = /\b[0-9a-z]{17}\b/g;

let failurePointCount = 0;

// With the date fixed, every run of an action writes the same timestamps.
beforeAll(() => {
  jest.spyOn(Date.prototype, 'toISOString').mockReturnValue('2027-01-08T12:00:00.000Z');
});

afterAll(() => {
  process.stdout.write(
    `Failure sweep: ${failurePointCount} failure points, each failed alone and with all later ones\n`,
  );
});

/** Numbers the ids that `initialJson` lacks, so that runs of one action can be compared. */
function normalizeNewIds(json, initialJson) {
  const newIds = [...new Set(json.match(ID_PATTERN))].filter(id => !initialJson.includes(id));
  return json.replace(ID_PATTERN, id => (newIds.includes(id) ? `new-${newIds.indexOf(id)}` : id));
}

async function readDataJson(context) {
  return JSON.stringify(await readStoredData(context), null, 1);
}

async function expectUsableDatabase(context, injection) {
  const { execute } = injection.connectionsByName.get(DATABASE_NAME);
  expect(await execute('PRAGMA integrity_check', [])).toEqual([{ integrity_check: 'ok' }]);
  expect(await execute('PRAGMA foreign_key_check', [])).toEqual([]);
  await addBottle(context);
}

async function expectNoOrphanAfterRestart(platform) {
  await platform.databases.closeAll();
  const context = await openServiceContext(platform);
  await sweepOrphanedFiles(context);
  const photos = await readRows(context, 'photos');
  expect(platform.files.listAllFiles()).toEqual(
    photos.map(photo => getPhotoPath(platform.files, photo.fileUri)).sort(),
  );
  expect(await platform.databases.listDatabases()).toEqual([DATABASE_NAME]);
}

/**
 * Runs `runTrial` on a copy of `template` without a failure, then once for each failure.
 * `checkTrial` receives each trial's result and that of the first.
 */
async function sweepFailures(template, runTrial, checkTrial) {
  async function runOnCopy(failure) {
    const platform = await clonePlatform(template);
    return runTrial(platform, installFailureInjection(platform), failure).finally(
      platform.databases.closeAll,
    );
  }

  const reference = await runOnCopy(NO_FAILURE);
  expect(reference.error).toBeNull();
  expect(reference.operations).not.toHaveLength(0);

  for (const [operationIndex, operation] of reference.operations.entries()) {
    for (const isPersistent of [false, true]) {
      try {
        checkTrial(await runOnCopy({ operationIndex, isPersistent }), reference);
      } catch (cause) {
        const failure = JSON.stringify({ operationIndex, operation, isPersistent });
        throw new Error(`Check failed after the failure ${failure}`, { cause });
      }
    }
    failurePointCount += 1;
  }
}

async function sweepAction(initialContext, runAction) {
  const initialJson = await readDataJson(initialContext);
  await sweepFailures(
    initialContext.platform,
    async (platform, injection, failure) => {
      const context = await openServiceContext(platform);
      const outcome = await injection.runWithFailure(failure, () => runAction(context));
      const json = normalizeNewIds(await readDataJson(context), initialJson);
      const sentFiles = [...platform.share.sharedFiles, ...platform.filePicker.savedFiles];
      expect(sentFiles.filter(file => file.text === PARTIAL_CONTENT)).toEqual([]);
      await expectUsableDatabase(context, injection);
      await expectNoOrphanAfterRestart(platform);
      return { ...outcome, json };
    },
    ({ error, json }, reference) => {
      if (error instanceof UserFacingError) {
        expect([initialJson, reference.json]).toContain(json);
      } else {
        // The toast for any other error says that nothing was changed.
        expect(json).toBe(error ? initialJson : reference.json);
      }
    },
  );
}

/** For actions that run while no database is open. Their outcome is what the next launch finds. */
async function sweepStartupAction(template, runAction, checkPlatform = async _platform => {}) {
  const tryOpen = platform => openServiceContext(platform).catch(() => null);
  const initialContext = await tryOpen(await clonePlatform(template));
  const initialJson = initialContext && (await readDataJson(initialContext));
  await sweepFailures(
    template,
    async (platform, injection, failure) => {
      const outcome = await injection.runWithFailure(failure, () => runAction(platform));
      await platform.databases.closeAll();
      const context = await tryOpen(platform);
      const json = context && (await readDataJson(context));
      if (context) await expectUsableDatabase(context, injection);
      await checkPlatform(platform);
      return { ...outcome, json };
    },
    ({ error, json }, reference) => expect(json).toBe(error ? initialJson : reference.json),
  );
}

test.each(ACTIONS)('$name is all or nothing', async action => {
  const context = await createFilledContext();
  await sweepAction(context, await action.prepare(context, () => 0));
});

test('a restore whose photo names are taken is all or nothing', async () => {
  const context = await createFilledContext();
  const { platform } = context;
  const backup = await pickArchive(platform, await createArchive(context));
  const [photo] = backup.library.photos;
  await platform.files.writeText(getPhotoPath(platform.files, photo.fileUri), 'other content');

  await sweepAction(context, targetContext => restoreBackup(targetContext, backup));
});

test('creating the database is all or nothing', () =>
  sweepStartupAction(createTestPlatform(), openServiceContext));

test.each(RELEASED_DATABASE_NAMES)('migrating %s is all or nothing', name =>
  sweepStartupAction(createPlatformWithDatabase(name), openServiceContext),
);

describe('an unreadable database is replaced wholly or not at all, and is kept', () => {
  let template, backup;

  async function expectUnreadableFile({ databases }) {
    const name = (await databases.listDatabases()).find(isUnreadableDatabase) ?? DATABASE_NAME;
    expect(Buffer.compare(databases.readBytes(name), UNREADABLE_BYTES)).toBe(0);
  }

  beforeEach(async () => {
    template = createTestPlatform();
    await corruptDatabase(template);
    backup = await pickArchive(template, await createArchive(await createFilledContext()));
  });

  test('by a restore', () =>
    sweepStartupAction(
      template,
      platform => restoreOverUnreadableDatabase(platform, backup),
      expectUnreadableFile,
    ));

  test('by a reset', () =>
    sweepStartupAction(template, resetUnreadableDatabase, expectUnreadableFile));

  test('by the launch that follows a restore', async () => {
    await restoreOverUnreadableDatabase(template, backup);
    await sweepStartupAction(template, openServiceContext, expectUnreadableFile);
  });
});
