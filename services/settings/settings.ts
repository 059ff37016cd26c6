import { SETTINGS_ID, type Settings, settingsSchema } from '../../domain/settings';
import { parseInput } from '../../domain/validation';
import type { ServiceContext } from '../context';

export function getSettings({ repository }: ServiceContext): Promise<Settings> {
  return repository.runQuery(store => store.settings.getById(SETTINGS_ID));
}

export function updateSettings(
  { repository }: ServiceContext,
  changes: Partial<Omit<Settings, 'id'>>,
): Promise<void> {
  return repository.runTransaction(async store => {
    const settings = await store.settings.getById(SETTINGS_ID);
    await store.settings.upsertMany([parseInput(settingsSchema, { ...settings, ...changes })]);
  });
}
