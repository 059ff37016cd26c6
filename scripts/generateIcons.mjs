// Renders the app icons and the splash logo for both phones from assets/icon/.
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';

const BACKGROUND_COLOR = JSON.parse(readFileSync('theme/palette.json', 'utf8')).light.accent;
const BRUSH_PATH = 'assets/icon/brush.svg';
const MONOCHROME_PATH = 'assets/icon/brush-monochrome.svg';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSETS = 'ios/Ferrule/Images.xcassets';
const IOS_SCALES = [2, 3];
const IOS_ICON_PIXELS = 1024;

// Sizes in density-independent pixels.
const CANVAS_SIZE = 108;
const VISIBLE_SIZE = 72;
const LEGACY_ICON_SIZE = 48;
const SPLASH_CANVAS_SIZE = 288;
const SPLASH_LOGO_SIZE = 128;

function renderCanvas(svgPath, pixels) {
  return sharp(svgPath).resize(pixels, pixels);
}

function renderSquareIcon(pixels) {
  const canvasPixels = (pixels * CANVAS_SIZE) / VISIBLE_SIZE;
  const inset = (canvasPixels - pixels) / 2;
  return renderCanvas(BRUSH_PATH, canvasPixels)
    .extract({ left: inset, top: inset, width: pixels, height: pixels })
    .flatten({ background: BACKGROUND_COLOR });
}

async function renderRoundIcon(pixels, padding = 0) {
  const mask = `<svg width="${pixels}" height="${pixels}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  const icon = await renderSquareIcon(pixels)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
  return sharp(icon).extend({
    top: padding,
    right: padding,
    bottom: padding,
    left: padding,
    background: 'transparent',
  });
}

async function writePng(path, image) {
  mkdirSync(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const splashPadding = (SPLASH_CANVAS_SIZE - SPLASH_LOGO_SIZE) / 2;
  await writePng(
    `${mipmapDirectory}/ic_launcher.png`,
    await renderRoundIcon(LEGACY_ICON_SIZE * scale),
  );
  await writePng(
    `${mipmapDirectory}/ic_launcher_foreground.png`,
    renderCanvas(BRUSH_PATH, CANVAS_SIZE * scale),
  );
  await writePng(
    `${mipmapDirectory}/ic_launcher_monochrome.png`,
    renderCanvas(MONOCHROME_PATH, CANVAS_SIZE * scale),
  );
  await writePng(
    `${ANDROID_RESOURCES}/drawable-${density}/splash_logo.png`,
    await renderRoundIcon(SPLASH_LOGO_SIZE * scale, splashPadding * scale),
  );
}

await writePng(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, renderSquareIcon(IOS_ICON_PIXELS));
for (const scale of IOS_SCALES) {
  await writePng(
    `${IOS_ASSETS}/SplashLogo.imageset/logo@${scale}x.png`,
    await renderRoundIcon(SPLASH_LOGO_SIZE * scale),
  );
}
