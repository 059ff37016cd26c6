import fc from 'fast-check';
import { InvalidBackupError } from '../../documents/backup/backupProblems';
import { UserFacingError } from '../../domain/errors';
import { createArchive, restoreArchive } from '../backups';
import { createFilledContext } from '../filledLibrary';
import { readStoredData } from '../storedData';
import { createTestContext, readAllTables } from '../testContext';
import { ACTIONS } from './actions';
import { NoCandidateError } from './defineAction';
import {
  expectContiguousPositions,
  expectFreshEstimates,
  expectFrozenStepsUnchanged,
  expectOneFilePerPhoto,
  expectStepsToFollowSchemes,
} from './invariants';

const CHOICE_COUNT = 8;
/** These change no row or discard most rows, so a sequence learns little from repeating them. */
const RARE_ACTION = /^(export|pick|share|restore|deleteAll|deleteProject)/;

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...ACTIONS.map(({ name }) => ({
      arbitrary: fc.constant(name),
      weight: RARE_ACTION.test(name) ? 1 : 5,
    })),
  ),
  choices: fc.noShrink(fc.array(fc.nat(999), { minLength: CHOICE_COUNT, maxLength: CHOICE_COUNT })),
});

/** An action may have nothing to apply to, or refuse its input. Any other error is a fault. */
async function runCommand(context, { name, choices }) {
  const action = ACTIONS.find(candidate => candidate.name === name);
  let choiceIndex = 0;
  const chooseIndex = itemCount => choices[choiceIndex++ % CHOICE_COUNT] % itemCount;
  try {
    const runAction = await action.prepare(context, chooseIndex);
    await runAction(context);
  } catch (error) {
    const isRefusal = error instanceof UserFacingError && !(error instanceof InvalidBackupError);
    if (!isRefusal && !(error instanceof NoCandidateError)) throw error;
  }
}

/** A restore enforces every foreign key, so this also shows that no row is orphaned. */
async function expectIdenticalRestore(context) {
  const newPhone = await createTestContext();
  await restoreArchive(newPhone, await createArchive(context));
  expect(await readStoredData(newPhone)).toEqual(await readStoredData(context));
}

test('every sequence of actions keeps the invariants', () =>
  fc.assert(
    fc.asyncProperty(fc.array(commandArbitrary, { maxLength: 60, size: 'max' }), async commands => {
      const context = await createFilledContext();
      let previous = await readAllTables(context);
      for (const command of commands) {
        await runCommand(context, command);
        const current = await readAllTables(context);
        expectContiguousPositions(current);
        expectFreshEstimates(current);
        expectFrozenStepsUnchanged(previous, current, command.name);
        expectStepsToFollowSchemes(current);
        expectOneFilePerPhoto(current, context.platform.files);
        previous = current;
      }
      await expectIdenticalRestore(context);
    }),
    { numRuns: 25 },
  ));
