import type { PhotoContents } from '../../documents/pdf/photoSection';
import { UserFacingError } from '../../domain/errors';
import type { Photo } from '../../domain/photo';
import { sortPhotosByKind } from '../../domain/photoDisplay';
import type { FileSystemPort } from '../../platform/ports';
import { getPhotoPath } from '../photos/photoFiles';

/** About half of what Android's web view can load as one page. */
export const MAX_HTML_BYTES = 8_000_000;

/** An upper bound for a figure's markup, without its text and image data. */
const FIGURE_MARKUP_BYTES = 500;

function getEmbeddedSize(fileSize: number): number {
  return 4 * Math.ceil(fileSize / 3) + FIGURE_MARKUP_BYTES;
}

async function readDataUri(files: FileSystemPort, path: string): Promise<string> {
  const mimeType = path.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return `data:${mimeType};base64,${await files.readBase64(path)}`;
}

/** Reads only the files that fit. Later kinds, such as finished, and later photos have priority. */
async function readPhotoContents(
  files: FileSystemPort,
  photos: readonly Photo[],
  maxBytes: number,
): Promise<PhotoContents> {
  const dataUris = new Map<string, string>();
  const missingIds = new Set<string>();
  let remainingBytes = maxBytes;
  for (const { id, fileUri } of sortPhotosByKind(photos).reverse()) {
    const path = getPhotoPath(files, fileUri);
    const fileSize = await files.getFileSize(path);
    if (!fileSize) {
      missingIds.add(id);
    } else if (getEmbeddedSize(fileSize) <= remainingBytes) {
      dataUris.set(id, await readDataUri(files, path));
      remainingBytes -= getEmbeddedSize(fileSize);
    }
  }
  return { dataUris, missingIds };
}

/** Renders a document with as many of `photos` as keep it within MAX_HTML_BYTES. */
export async function renderWithinBudget(
  files: FileSystemPort,
  photos: readonly Photo[],
  renderHtml: (photoContents: PhotoContents) => string,
): Promise<string> {
  const textOnlyHtml = renderHtml({ dataUris: new Map(), missingIds: new Set() });
  const remainingBytes = MAX_HTML_BYTES - new TextEncoder().encode(textOnlyHtml).length;
  if (remainingBytes < 0) {
    throw new UserFacingError('This is too long for one PDF. Export it in parts, or as CSV.');
  }
  return photos.length === 0
    ? textOnlyHtml
    : renderHtml(await readPhotoContents(files, photos, remainingBytes));
}
