import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import App from './App';
import { createTestPlatform } from './test/testPlatform';

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  // The real database answers between the test's steps, where no `act` can wrap its updates.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

const pressButton = name => pressControl('button', name);

async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function addCatalogPaint(name, parts) {
  await pressButton('Add paint');
  await enterText('Search paints', `citadel ${name}`);
  fireEvent.press((await screen.findAllByText(name))[0]);
  await enterText(`Parts of ${name}`, parts);
}

async function createScheme() {
  await pressControl('tab', 'Schemes');
  await pressButton('Create a scheme');
  await enterText('Name', 'Red armor');
  await pressButton('Create scheme');
}

async function openNewLayer() {
  await createScheme();
  await pressButton('Add a layer');
}

it('starts on the empty Projects board and hides the splash screen', async () => {
  const platform = createTestPlatform();

  render(<App platform={platform} />);

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  expect(platform.display.isSplashVisible).toBe(false);
});

it('goes from catalog paints to a scaled recipe and a shared paint card', async () => {
  const platform = createTestPlatform();
  render(<App platform={platform} />);

  await openNewLayer();
  await addCatalogPaint('Mephiston Red', '2');
  await addCatalogPaint('Ushabti Bone', '1');
  await pressButton('Scale mix');
  await pressButton('Save to layer');
  await screen.findByText('Saved batch: 33 drops (22 + 11)');
  await pressButton('Back');
  await pressButton('Export');
  await pressButton(/Paint card PDF/);

  await waitFor(() => expect(platform.share.sharedFiles).toHaveLength(1));
  expect(platform.pdf.renderedDocuments[0].html).toMatch(/22 drops[^]*11 drops/);
});

it('shows a toast and keeps the draft when a write fails', async () => {
  const platform = createTestPlatform();
  const openDatabase = jest.spyOn(platform.databases, 'openDatabase');
  render(<App platform={platform} />);
  await openNewLayer();
  await enterText('Title', 'Edge highlight');
  const connection = await openDatabase.mock.results[0].value;
  await connection.execute('PRAGMA query_only = ON', []);

  await pressButton('Save');

  expect(await screen.findByText('Couldn’t save. Nothing was changed.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Edge highlight');
});

describe('a covered board', () => {
  // Only the Schemes board's query has this column.
  const isBoardQuery = ([statement]) => statement.includes('predictedHexes');
  let execute;

  beforeEach(async () => {
    const platform = createTestPlatform();
    const openDatabase = jest.spyOn(platform.databases, 'openDatabase');
    render(<App platform={platform} />);
    await openNewLayer();
    execute = jest.spyOn(await openDatabase.mock.results[0].value, 'execute');
    await enterText('Title', 'Edge highlight');
    await pressButton('Save');
    await screen.findByTestId('layer-card');
  });

  it('is not read again after a commit', () => {
    expect(execute.mock.calls.filter(isBoardQuery)).toHaveLength(0);
  });

  it('is read again once it is uncovered', async () => {
    await pressButton('Back');

    expect(await screen.findByText('1 layer')).toBeOnTheScreen();
    expect(execute.mock.calls.filter(isBoardQuery)).toHaveLength(1);
  });
});

it('clears a covered board when all data is deleted', async () => {
  render(<App platform={createTestPlatform()} />);
  await createScheme();
  await pressButton('Back');
  await screen.findByText('0 layers');
  await pressButton('Settings');
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');

  await pressButton('Delete everything');

  await screen.findByText('All data deleted.');
  expect(screen.queryByText('Red armor', { includeHiddenElements: true })).toBeNull();
});
