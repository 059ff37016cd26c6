// Compresses the fonts that PDFs embed. The web view that prints a PDF cannot use the app's fonts.
import { readFileSync, writeFileSync } from 'node:fs';
import woff2 from 'wawoff2';

const FONT_FACES = [
  { family: 'Fraunces', weight: 700, fileName: 'Fraunces-Bold.ttf' },
  { family: 'Plus Jakarta Sans', weight: 400, fileName: 'PlusJakartaSans-Regular.ttf' },
  { family: 'Plus Jakarta Sans', weight: 700, fileName: 'PlusJakartaSans-Bold.ttf' },
];

const fonts = [];
for (const { family, weight, fileName } of FONT_FACES) {
  const bytes = await woff2.compress(readFileSync(`assets/fonts/${fileName}`));
  fonts.push({ family, weight, woff2Base64: Buffer.from(bytes).toString('base64') });
}
writeFileSync('assets/pdfFonts.json', `${JSON.stringify(fonts, null, 2)}\n`);
