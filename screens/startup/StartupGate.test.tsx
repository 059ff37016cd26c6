import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { FeedbackProvider } from '../../contexts/FeedbackContext';
import { createId } from '../../domain/ids';
import { corruptDatabase } from '../../test/storedData';
import { createTestPlatform } from '../../test/testPlatform';
import StartupGate from './StartupGate';

let platform;

beforeEach(() => {
  platform = createTestPlatform();
});

afterEach(() => jest.restoreAllMocks());

function renderGate(content = <Text>First screen</Text>) {
  render(
    <FeedbackProvider>
      <StartupGate platform={platform}>{content}</StartupGate>
    </FeedbackProvider>,
  );
}

async function writeOrphanedPhoto() {
  await platform.files.makeDirectory('/documents/photos');
  await platform.files.writeText(`/documents/photos/${createId()}.jpg`, 'photo');
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }, { timeout: 60_000 }));
}

const findText = text => screen.findByText(text, {}, { timeout: 60_000 });

test('removes orphaned files after the first screen renders', async () => {
  await writeOrphanedPhoto();
  renderGate();
  await findText('First screen');
  await waitFor(() => expect(platform.files.listAllFiles()).toEqual([]));
});

test('removes no files while the database is unreadable', async () => {
  await writeOrphanedPhoto();
  await corruptDatabase(platform);
  renderGate();
  await findText('Your data can’t be opened');
  expect(platform.files.listAllFiles()).toHaveLength(1);
});

test('hides the splash when the database is unreadable', async () => {
  await corruptDatabase(platform);
  renderGate();
  await findText('Your data can’t be opened');
  expect(platform.display.isSplashVisible).toBe(false);
});

test('"Try again" recovers from a transient failure to open', async () => {
  jest.spyOn(platform.databases, 'openDatabase').mockRejectedValueOnce(new Error('I/O error'));
  renderGate();
  await pressButton('Try again');
  expect(await findText('First screen')).toBeOnTheScreen();
});

test('closes the database when it unmounts', async () => {
  renderGate();
  await findText('First screen');
  screen.unmount();
  await waitFor(() => expect(() => platform.databases.readBytes('ferrule.db')).not.toThrow());
});

describe('after a rendering error', () => {
  let isFailing;

  function FailingScreen() {
    if (isFailing) throw new Error('Render failed');
    return <Text>First screen</Text>;
  }

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    isFailing = true;
    renderGate(<FailingScreen />);
    await findText('Something went wrong');
  });

  it('can return to the app', async () => {
    isFailing = false;
    await pressButton('Back to Projects');
    expect(await findText('First screen')).toBeOnTheScreen();
  });

  it('can save a backup', async () => {
    await pressButton('Back up now');
    await findText('Backup saved.');
    expect(platform.filePicker.savedFiles).toHaveLength(1);
  });
});
