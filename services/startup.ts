import type { Platform } from '../platform/ports';
import { openRepository } from '../storage/sqlite/openRepository';
import type { ServiceContext } from './context';

export const DATABASE_NAME = 'ferrule.db';

export async function openServiceContext(platform: Platform): Promise<ServiceContext> {
  const connection = await platform.databases.openDatabase(DATABASE_NAME);
  return { repository: await openRepository(connection), platform };
}
