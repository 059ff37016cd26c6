import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { nativeModules } from '../../test/nativeModules';
import { display } from './display';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('hideSplash fades the splash out', async () => {
  nativeModules.RNBootSplash.hide.mockResolvedValue(true);
  await display.hideSplash();
  expect(nativeModules.RNBootSplash.hide).toHaveBeenCalledWith(true);
});

test('setKeepAwake(true) keeps the screen on', () => {
  display.setKeepAwake(true);
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('setKeepAwake(false) lets the screen turn off', () => {
  display.setKeepAwake(false);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  expect(activateKeepAwake).not.toHaveBeenCalled();
});
