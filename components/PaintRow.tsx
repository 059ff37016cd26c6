import type { ComponentProps } from 'react';
import { type Paint, formatPaintOrigin, getCoverage } from '../domain/bottle';
import ListRow from './ListRow';
import Swatch from './Swatch';

interface Props extends Partial<ComponentProps<typeof ListRow>> {
  paint: Paint;
}

/** A ListRow that defaults to a paint's swatch, name, brand, range and code. */
export default function PaintRow({ paint, ...rowProps }: Props) {
  return (
    <ListRow
      leading={<Swatch hex={paint.swatchHex} coverage={getCoverage(paint)} />}
      title={paint.name}
      subtitle={formatPaintOrigin(paint)}
      {...rowProps}
    />
  );
}
