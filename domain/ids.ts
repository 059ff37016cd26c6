const SEQUENCE_LENGTH = 11;
const RANDOM_LENGTH = 6;

let lastSequence = 0;

/** Ids sort in order of creation. Hermes has no `crypto`, and they need only be unique. */
export function createId(): string {
  lastSequence = Math.max(lastSequence + 1, Date.now() * 1000);
  const random = Math.floor(Math.random() * 36 ** RANDOM_LENGTH);
  return (
    lastSequence.toString(36).padStart(SEQUENCE_LENGTH, '0') +
    random.toString(36).padStart(RANDOM_LENGTH, '0')
  );
}
