import { getDeskPosition, getDeskStepIdAfterDone } from './deskMode';

const buildSteps = (tickedIds = []) =>
  ['a', 'b', 'c', 'd'].map(id => ({ id, done: tickedIds.includes(id) }));

describe('getDeskPosition', () => {
  it('opens on the first unticked step', () => {
    expect(getDeskPosition(buildSteps(['a', 'c']), null)).toMatchObject({
      index: 1,
      step: { id: 'b' },
    });
  });

  it('resumes on the saved step', () => {
    expect(getDeskPosition(buildSteps(), 'c').step.id).toBe('c');
  });

  it('passes over ticked steps when going forward', () => {
    expect(getDeskPosition(buildSteps(['b']), 'a').nextStep.id).toBe('c');
  });

  it('includes ticked steps when going back', () => {
    expect(getDeskPosition(buildSteps(['b']), 'c').previousStep.id).toBe('b');
  });

  it('returns to a skipped step after the last one', () => {
    expect(getDeskPosition(buildSteps(['a', 'c']), 'd').nextStep.id).toBe('b');
  });

  it('has no step once all are ticked, and goes back to the last', () => {
    expect(getDeskPosition(buildSteps(['a', 'b', 'c', 'd']), null)).toMatchObject({
      step: null,
      nextStep: null,
      previousStep: { id: 'd' },
    });
  });
});

describe('getDeskStepIdAfterDone', () => {
  it('saves no step while nothing has been skipped', () => {
    expect(getDeskStepIdAfterDone(buildSteps(['a']), 'b')).toBeNull();
  });

  it('continues forward after a skip', () => {
    expect(getDeskStepIdAfterDone(buildSteps(), 'b')).toBe('c');
  });
});
