import type { ServiceContext } from '../../services/context';
import { readAllTables } from '../testContext';

/** The library has no row that the action could apply to. */
export class NoCandidateError extends Error {}

/**
 * `createInput` receives `{ context, choose, chooseRow }`, and may run other services first.
 * `prepare` returns a function that runs the service on that context, or on a copy of it.
 */
export function defineAction<Input>(
  service: (context: ServiceContext, input: Input) => Promise<unknown>,
  createInput?: (choices) => NoInfer<Input> | Promise<NoInfer<Input>>,
  name = service.name,
) {
  return {
    name,
    async prepare(context, chooseIndex: (itemCount: number) => number) {
      const library = await readAllTables(context);
      function choose(items) {
        if (items.length === 0) throw new NoCandidateError(`No candidate input for ${name}`);
        return items[chooseIndex(items.length)];
      }
      const chooseRow = (tableName, isCandidate = () => true) =>
        choose(library[tableName].filter(isCandidate));
      const input = await createInput?.({ context, choose, chooseRow });
      return targetContext => service(targetContext, input);
    },
  };
}
