import type { Photo } from '../../domain/photo';
import { describePhoto, sortPhotosByKind } from '../../domain/photoDisplay';
import { formatCount, formatEnumLabel, joinDetails } from '../../domain/text';
import { formatDate } from '../../domain/time';
import { type Html, type HtmlContent, html } from './html';
import { renderGridRows, renderSection } from './layout';

export interface DocumentPhoto extends Photo {
  /** The step or miniature that it shows. Empty if it shows the document's own subject. */
  subject: string;
}

/** By photo id. A photo that is in neither collection did not fit the size budget. */
export interface PhotoContents {
  dataUris: ReadonlyMap<string, string>;
  missingIds: ReadonlySet<string>;
}

function renderFigure(photo: DocumentPhoto, dataUri: string): Html {
  return html`<figure>
    <img src="${dataUri}" alt="" />
    <figcaption>
      <p class="accent overline">
        ${joinDetails(formatEnumLabel(photo.kind), formatDate(photo.takenAt))}
      </p>
      <h3>${photo.subject}</h3>
      <p class="detail">${photo.caption}</p>
    </figcaption>
  </figure>`;
}

function renderOmissions(photos: readonly DocumentPhoto[], reason: string): Html[] {
  if (photos.length === 0) {
    return [];
  }
  const names = photos.map(
    photo => `${describePhoto(photo)} (${joinDetails(photo.subject, formatDate(photo.takenAt))})`,
  );
  return [
    html`<p class="detail omitted-photos">
      <b>${formatCount(photos.length, 'photo')} left out ${reason}.</b> ${names.join('; ')}.
    </p>`,
  ];
}

/** The photos by kind, followed by the names of those that were left out. */
export function renderPhotoSection(
  photos: readonly DocumentPhoto[],
  { dataUris, missingIds }: PhotoContents,
): HtmlContent {
  const sortedPhotos = sortPhotosByKind(photos);
  const figures = sortedPhotos.flatMap(photo => {
    const dataUri = dataUris.get(photo.id);
    return dataUri === undefined ? [] : [renderFigure(photo, dataUri)];
  });
  const missingPhotos = sortedPhotos.filter(({ id }) => missingIds.has(id));
  const excessPhotos = sortedPhotos.filter(({ id }) => !dataUris.has(id) && !missingIds.has(id));
  return renderSection('Photos', [
    ...renderGridRows(figures, { columnCount: 3 }),
    ...renderOmissions(excessPhotos, 'to keep this PDF small'),
    ...renderOmissions(missingPhotos, 'because no file was found'),
  ]);
}
