import type { Platform } from '../platform/ports';

export function seedDatabase(_platform: Platform): Promise<void> {
  return Promise.reject(new Error('There is no sample data to load'));
}
