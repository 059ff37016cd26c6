import fc from 'fast-check';
import { toHex } from '../domain/hex';

const channelArbitrary = fc.integer({ min: 0, max: 255 });

export const hexArbitrary = fc
  .tuple(channelArbitrary, channelArbitrary, channelArbitrary)
  .map(toHex);
