import {
  type ProjectBrief,
  createSchemeCards,
  listProjectPhotos,
  listShortages,
  listUsedBottles,
} from '../../documents/pdf/briefContents';
import {
  type PhotosByOwner,
  createPaintedCard,
  createSchemeCard,
} from '../../documents/pdf/cardContents';
import { type RenderOptions, renderCardDocument } from '../../documents/pdf/paintCard';
import { renderBriefDocument } from '../../documents/pdf/projectBrief';
import { createFileName } from '../../documents/fileName';
import { getPaintKey } from '../../domain/bottle';
import { getIds, groupBy } from '../../domain/collections';
import type { Photo } from '../../domain/photo';
import { getTimestamp } from '../../domain/time';
import type { StoreReader } from '../../storage/repository';
import type { ServiceContext } from '../context';
import { readMiniatureDetail, readProjectDetail } from '../projects/projectReads';
import { readLayerRecipes } from '../schemes/layerRecipes';
import { getSettings } from '../settings/settings';
import { renderWithinBudget } from './photoBudget';
import { sharePdf } from './shareFiles';

interface PdfDocument {
  fileName: string;
  photos: readonly Photo[];
  renderHtml: (options: RenderOptions) => string;
}

async function shareDocument(
  context: ServiceContext,
  { fileName, photos, renderHtml }: PdfDocument,
): Promise<void> {
  const { dropLabel } = await getSettings(context);
  const exportedAt = getTimestamp();
  const html = await renderWithinBudget(context.platform.files, photos, photoContents =>
    renderHtml({ dropLabel, exportedAt, photoContents }),
  );
  await sharePdf(context.platform, { fileName, html });
}

async function readPhotosByOwner(
  store: StoreReader,
  owners: readonly { id: string }[],
): Promise<PhotosByOwner> {
  const photos = await store.photos.findMany({ ownerId: [...new Set(getIds(owners))] });
  return groupBy(photos, photo => photo.ownerId);
}

async function readProjectBrief(store: StoreReader, projectId: string): Promise<ProjectBrief> {
  const detail = await readProjectDetail(store, projectId);
  const photosByOwner = await readPhotosByOwner(store, [
    detail.project,
    ...detail.miniatures.flatMap(({ miniature, layers }) => [miniature, ...layers]),
  ]);
  const usedBottles = listUsedBottles(detail.miniatures);
  const samePaintIds = await store.bottleQueries.findIdsByPaintKey(usedBottles.map(getPaintKey));
  const inventory = await store.bottles.findMany({ id: [...getIds(usedBottles), ...samePaintIds] });
  return {
    ...detail,
    photos: listProjectPhotos(detail, photosByOwner),
    shortages: listShortages(usedBottles, inventory),
    ticks: await store.checklistTicks.findMany({ projectId }),
    cards: createSchemeCards(detail.miniatures, photosByOwner),
  };
}

export async function exportPaintCard(context: ServiceContext, schemeId: string): Promise<void> {
  const card = await context.repository.runQuery(async store => {
    const scheme = await store.schemes.getById(schemeId);
    const layers = await readLayerRecipes(store, { schemeId });
    return createSchemeCard(scheme, layers, await readPhotosByOwner(store, layers));
  });
  await shareDocument(context, {
    fileName: createFileName(card.title, 'paint-card.pdf'),
    photos: card.photos,
    renderHtml: options => renderCardDocument(card, options),
  });
}

export async function exportPaintedCard(
  context: ServiceContext,
  miniatureId: string,
): Promise<void> {
  const card = await context.repository.runQuery(async store =>
    createPaintedCard(
      await readMiniatureDetail(store, miniatureId),
      await store.photos.findMany({ ownerId: miniatureId }),
    ),
  );
  await shareDocument(context, {
    fileName: createFileName(card.title, 'as-painted.pdf'),
    photos: card.photos,
    renderHtml: options => renderCardDocument(card, options),
  });
}

export async function exportProjectBrief(
  context: ServiceContext,
  projectId: string,
): Promise<void> {
  const brief = await context.repository.runQuery(store => readProjectBrief(store, projectId));
  await shareDocument(context, {
    fileName: createFileName(brief.project.name, 'brief.pdf'),
    photos: [...brief.cards, brief].flatMap(({ photos }) => photos),
    renderHtml: options => renderBriefDocument(brief, options),
  });
}
