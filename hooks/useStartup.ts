import { useEffect, useState } from 'react';
import type { Platform } from '../platform/ports';
import type { ServiceContext } from '../services/context';
import { openServiceContext } from '../services/startup';
import { NewerDatabaseError } from '../storage/repository';

export type DatabaseProblem = 'newer' | 'unreadable';

type StartupState =
  | { status: 'opening' }
  | { status: 'ready'; context: ServiceContext }
  | { status: 'failed'; problem: DatabaseProblem };

/** Opens the database, and hides the splash screen once there is something to show. */
export function useStartup(platform: Platform): StartupState {
  const [state, setState] = useState<StartupState>({ status: 'opening' });

  useEffect(() => {
    void openServiceContext(platform)
      .then(
        context => setState({ status: 'ready', context }),
        (error: unknown) =>
          setState({
            status: 'failed',
            problem: error instanceof NewerDatabaseError ? 'newer' : 'unreadable',
          }),
      )
      .then(() => platform.display.hideSplash());
  }, [platform]);

  return state;
}
