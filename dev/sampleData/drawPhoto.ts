const WIDTH = 1200;
const HEIGHT = 900;

// SVG paths of a cloaked figure on a round base, in a 120 by 90 box.
const BASE = 'M38 76v4a22 6 0 0 0 44 0v-4a22 6 0 0 0-44 0';
const GROUND = 'M39 76a21 5 0 0 0 42 0a21 5 0 0 0-42 0';
const CLOAK = 'M50 29q10-5 20 0q8 20 8 43q-18 5-36 0q0-23 8-43';
const ARMOR =
  'M53 30h14l1 22l1 24h-7l-2-20l-2 20h-7l1-24zM54 22a6 7 0 0 1 12 0v7h-12zM75 8l2 8v60h-2z';
const TRIM = 'M40 40h15v11q0 7-7.5 11q-7.5-4-7.5-11zM55 22h10v1.5h-10zM56 48h12v2h-12z';

/** Draws a JPEG that stands in for a photo of a painted miniature. */
export function drawPhoto(cloakHex: string, trimHex: string): Promise<Blob> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  context.scale(10, 10);
  const backdrop = context.createRadialGradient(60, 40, 5, 60, 45, 80);
  backdrop.addColorStop(0, '#C9C4BA');
  backdrop.addColorStop(1, '#55514B');
  context.fillStyle = backdrop;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  const shapes = {
    [BASE]: '#1E1B19',
    [GROUND]: '#6B5B3A',
    [CLOAK]: cloakHex,
    [ARMOR]: '#7F868C',
    [TRIM]: trimHex,
  };
  for (const [path, hex] of Object.entries(shapes)) {
    context.fillStyle = hex;
    context.fill(new Path2D(path));
  }
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}
