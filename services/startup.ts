import type { Platform } from '../platform/ports';
import type { ServiceContext } from './context';
import { openMainRepository, replaceUnreadableDatabase } from './databaseFiles';

export async function openServiceContext(platform: Platform): Promise<ServiceContext> {
  return { repository: await openMainRepository(platform.databases), platform };
}

/** Replaces an unreadable database with an empty one, and keeps its file and its photos. */
export function resetUnreadableDatabase({ databases }: Platform): Promise<void> {
  return replaceUnreadableDatabase(databases, async () => {});
}
