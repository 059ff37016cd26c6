import { mkdirSync, writeFileSync } from 'node:fs';
import { cacheDirectory } from '../../test/nativeFileSystem';
import { nativeModules, setOperatingSystem } from '../../test/nativeModules';
import { filePicker } from './filePicker';
import { photoPicker } from './photoPicker';
import { IOS_DISMISSAL_MS } from './pickerDismissal';

const path = `${cacheDirectory}/picked/file`;
const uri = `file://${encodeURI(path)}`;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  mkdirSync(`${cacheDirectory}/picked`);
  writeFileSync(path, 'content');
  nativeModules.ImagePicker.launchImageLibrary.mockImplementation((_options, callback) =>
    callback({ assets: [{ uri, width: 1200, height: 1600 }] }),
  );
  nativeModules.RNDocumentPicker.pick.mockResolvedValue([{ uri, name: 'file', size: 7 }]);
  nativeModules.RNDocumentPicker.keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: uri },
  ]);
});

afterEach(() => jest.useRealTimers());

describe.each([
  { name: 'pickPhoto', startPick: () => photoPicker.pickPhoto() },
  {
    name: 'pickFile',
    startPick: () => filePicker.pickFile({ targetPath: `${cacheDirectory}/copy`, maxBytes: 10 }),
  },
])('$name', ({ startPick }) => {
  test.each([
    { system: 'ios', expectedDelayMs: IOS_DISMISSAL_MS },
    { system: 'android', expectedDelayMs: 0 },
  ])('resolves after $expectedDelayMs ms on $system', async ({ system, expectedDelayMs }) => {
    setOperatingSystem(system);

    const resolutionTime = startPick().then(() => Date.now());
    await jest.runAllTimersAsync();

    expect(await resolutionTime).toBe(expectedDelayMs);
  });
});
