import { createId } from '../domain/ids';
import type { DatabasePort } from '../platform/ports';
import type { Repository } from '../storage/repository';
import { openRepository } from '../storage/sqlite/openRepository';

export const DATABASE_NAME = 'ferrule.db';

const REPLACEMENT_NAME = 'ferrule-replacement.db';
const SCRATCH_SUFFIX = '-scratch.db';
const UNREADABLE_PREFIX = 'ferrule-unreadable-';

type RepositoryTask = (repository: Repository) => Promise<void>;

async function buildDatabase(databases: DatabasePort, name: string, populate: RepositoryTask) {
  await databases.removeDatabase(name);
  const repository = await openRepository(await databases.openDatabase(name));
  try {
    await populate(repository);
  } finally {
    await repository.close();
  }
}

/** First completes a replacement that `replaceUnreadableDatabase` has committed. */
export async function openMainRepository(databases: DatabasePort): Promise<Repository> {
  const names = await databases.listDatabases();
  if (names.includes(REPLACEMENT_NAME) && !names.includes(DATABASE_NAME)) {
    await databases.renameDatabase(REPLACEMENT_NAME, DATABASE_NAME);
  }
  return openRepository(await databases.openDatabase(DATABASE_NAME));
}

/**
 * Builds a replacement, then renames the main database, which must be closed. That rename is the
 * commit: `openMainRepository` opens the old database before it, and the replacement after it.
 */
export async function replaceUnreadableDatabase(
  databases: DatabasePort,
  populate: RepositoryTask,
): Promise<void> {
  await buildDatabase(databases, REPLACEMENT_NAME, populate);
  if ((await databases.listDatabases()).includes(DATABASE_NAME)) {
    await databases.renameDatabase(DATABASE_NAME, `${UNREADABLE_PREFIX}${createId()}.db`);
  }
}

/** Runs `task` on an empty database that is removed afterwards. */
export async function runOnScratchDatabase(
  databases: DatabasePort,
  task: RepositoryTask,
): Promise<void> {
  const name = `${createId()}${SCRATCH_SUFFIX}`;
  try {
    await buildDatabase(databases, name, task);
  } finally {
    // The start-up sweep removes what this leaves.
    await databases.removeDatabase(name).catch(() => {});
  }
}

export function isUnreadableDatabase(name: string): boolean {
  return name.startsWith(UNREADABLE_PREFIX);
}

/** True for a database that an interruption left before `launchId`. The main one must be open. */
export function isAbandonedDatabase(name: string, launchId: string): boolean {
  return name === REPLACEMENT_NAME || (name.endsWith(SCRATCH_SUFFIX) && name < launchId);
}

/** Removes every database of the app's except the main one. */
export async function removeSecondaryDatabases(databases: DatabasePort): Promise<void> {
  for (const name of await databases.listDatabases()) {
    if (name !== DATABASE_NAME) {
      await databases.removeDatabase(name);
    }
  }
}
