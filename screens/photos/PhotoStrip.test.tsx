import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { FeedbackProvider } from '../../contexts/FeedbackContext';
import { ServicesProvider } from '../../contexts/ServicesContext';
import { addProject } from '../../test/projectBuilders';
import { createTestContext } from '../../test/testContext';
import PhotoStrip from './PhotoStrip';

let platform;

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(async () => {
  const context = await createTestContext();
  const project = await addProject(context);
  platform = context.platform;
  jest.useFakeTimers();
  render(
    <ServicesProvider context={context}>
      <FeedbackProvider>
        <PhotoStrip owner={{ ownerType: 'project', ownerId: project.id }} />
      </FeedbackProvider>
    </ServicesProvider>,
  );
  await screen.findByRole('button', { name: 'Add test photo' });
});

afterEach(() => jest.useRealTimers());

it('opens the system settings from the denial toast', async () => {
  platform.photoPicker.nextPick = 'denied';

  await pressButton('Add photo');
  await pressButton('Open Settings');

  await waitFor(() => expect(platform.photoPicker.settingsOpenCount).toBe(1));
});

it('keeps the caption for a retry when saving fails', async () => {
  jest.spyOn(platform.files, 'copyFile').mockRejectedValueOnce(new Error('Disk full'));
  await pressButton('Add test photo');
  fireEvent.changeText(await screen.findByLabelText('Caption'), 'Two coats');
  await pressButton('Save photo');
  await screen.findByText('Couldn’t save. Nothing was changed.');

  await pressButton('Save photo');

  expect(await screen.findByRole('button', { name: 'Test photo: Two coats' })).toBeOnTheScreen();
});

it('offers no cover in the viewer without a projectId', async () => {
  await pressButton('Add test photo');
  await pressButton('Save photo');

  await pressButton('Test photo');

  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Set as cover' })).toBeNull();
});
