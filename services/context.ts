import type { Platform } from '../platform/ports';
import type { Repository } from '../storage/repository';

/** The first parameter of every service. */
export interface ServiceContext {
  repository: Repository;
  platform: Platform;
}
