import { INITIAL_ZOOM, panZoom, scaleZoom } from './zoom';

const VIEWPORT = { width: 400, height: 600 };
const TOP_LEFT = { x: 0, y: 0 };

it('keeps the focal point stationary while scaling', () => {
  expect(scaleZoom(INITIAL_ZOOM, VIEWPORT, 2, { x: 100, y: 400 })).toEqual({
    scale: 2,
    x: 100,
    y: -100,
  });
});

it.each([
  [0.1, 1],
  [100, 5],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleZoom(INITIAL_ZOOM, VIEWPORT, factor, TOP_LEFT).scale).toBe(expectedScale);
});

it('stops panning at the edges of the content', () => {
  const zoom = panZoom({ scale: 2, x: 0, y: 0 }, VIEWPORT, { x: 999, y: -999 });

  expect(zoom).toEqual({ scale: 2, x: 200, y: -300 });
});
