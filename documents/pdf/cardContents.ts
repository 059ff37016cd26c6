import { getLayerTitle } from '../../domain/layer';
import { formatMiniatureKind } from '../../domain/miniature';
import type { MiniatureDetail } from '../../domain/miniatureDetail';
import { formatStepProgress, isRecordedStep } from '../../domain/paintedRecord';
import type { Photo } from '../../domain/photo';
import type { LayerRecipe } from '../../domain/recipe';
import type { SchemeFields } from '../../domain/scheme';
import { capitalizeText, joinDetails } from '../../domain/text';
import type { PaintCard } from './paintCard';

export type PhotosByOwner = ReadonlyMap<string, readonly Photo[]>;

export function createSchemeCard(
  scheme: SchemeFields,
  layers: readonly LayerRecipe[],
  photosByOwner: PhotosByOwner,
): PaintCard {
  return {
    label: 'Paint card',
    title: scheme.name,
    subtitle: '',
    description: scheme.description,
    steps: layers.map(layer => ({ content: layer, isDone: false, history: '' })),
    photos: layers.flatMap((layer, index) => {
      const subject = `Step ${index + 1}: ${getLayerTitle(layer)}`;
      return (photosByOwner.get(layer.id) ?? []).map(photo => ({ ...photo, subject }));
    }),
  };
}

export function createPaintedCard(
  { miniature, project, steps }: MiniatureDetail,
  photos: readonly Photo[],
): PaintCard {
  return {
    label: 'As painted',
    title: miniature.name,
    subtitle: joinDetails(project.name, formatMiniatureKind(miniature)),
    description: '',
    steps: steps.filter(isRecordedStep).map(step => ({
      content: step.frozenRecipe ?? step.text,
      isDone: step.done,
      history: capitalizeText(formatStepProgress(step, miniature.modelCount) ?? ''),
    })),
    photos: photos.map(photo => ({ ...photo, subject: '' })),
  };
}
