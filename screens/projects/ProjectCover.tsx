import SwatchBand from '../../components/SwatchBand';
import type { ProjectSummary } from '../../domain/projectSummaries';
import PhotoImage from '../photos/PhotoImage';

interface Props {
  project: ProjectSummary;
}

/** The band shows the bottles' own swatches. It is not an estimate, so it has no caveat. */
export default function ProjectCover({ project: { coverPhoto, paintHexes } }: Props) {
  if (coverPhoto) {
    return <PhotoImage photo={coverPhoto} className="aspect-[4/3] w-full" />;
  }
  return paintHexes.length > 0 ? <SwatchBand size="cover" hexes={paintHexes} /> : null;
}
