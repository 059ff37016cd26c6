import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { FeedbackProvider } from '../contexts/FeedbackContext';
import { ServicesProvider } from '../contexts/ServicesContext';
import { addUnitWithScheme, editLayer, readSteps, tickStep } from '../test/projectBuilders';
import { createTestContext } from '../test/testContext';
import { createTestPlatform } from '../test/testPlatform';
import { useMiniatureQuery } from './useMiniatures';
import { useSetModelsDone } from './useStepProgress';

let context, connection, unit, result;

const getTicks = () => result.current.steps?.map(step => step.done);
const tickSteps = (...indexes) =>
  act(() =>
    indexes.forEach(index => result.current.setModelsDone(result.current.steps[index], 10)),
  );

/** Holds the repository's lock, so that writes wait. Returns the function that releases it. */
function lockRepository() {
  return new Promise(resolve => context.repository.runQuery(() => new Promise(resolve)));
}

beforeEach(async () => {
  const platform = createTestPlatform();
  const { openDatabase } = platform.databases;
  platform.databases.openDatabase = async name => (connection = await openDatabase(name));
  context = await createTestContext(platform);
  ({ unit } = await addUnitWithScheme(context));

  jest.useFakeTimers();
  const wrapper = ({ children }) => (
    <FeedbackProvider>
      <ServicesProvider context={context}>{children}</ServicesProvider>
    </FeedbackProvider>
  );
  ({ result } = renderHook(
    () => ({
      steps: useMiniatureQuery(unit.id).data?.steps,
      setModelsDone: useSetModelsDone(unit),
    }),
    { wrapper },
  ));
  await waitFor(() => expect(getTicks()).toBeDefined());
});

afterEach(() => jest.useRealTimers());

describe('useSetModelsDone', () => {
  it('shows a tick before it is written', async () => {
    await lockRepository();

    tickSteps(0);

    await waitFor(() => expect(getTicks()).toEqual([true, false, false]));
  });

  it('reverts the tick if the write fails', async () => {
    await connection.execute('PRAGMA query_only = ON', []);
    const unlockRepository = await lockRepository();
    tickSteps(0);
    await waitFor(() => expect(getTicks()).toContain(true));

    unlockRepository();

    await waitFor(() => expect(getTicks()).toEqual([false, false, false]));
  });

  it('asks before discarding a recipe even if the tapped step predates the edit', async () => {
    await act(() => tickStep(context, unit, 0));
    await waitFor(() => expect(getTicks()).toContain(true));
    const [staleStep] = result.current.steps;
    await act(() => editLayer(context, staleStep.currentLayer, { coats: 2 }));

    act(() => result.current.setModelsDone(staleStep, 0));

    expect(await screen.findByText('Discard the recipe as painted?')).toBeTruthy();
    await waitFor(() => expect(getTicks()).toEqual([true, false, false]));
  });

  it('writes every one of several ticks made at once', async () => {
    tickSteps(0, 2);
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect((await readSteps(context, unit)).map(step => step.done)).toEqual([true, false, true]);
  });
});
