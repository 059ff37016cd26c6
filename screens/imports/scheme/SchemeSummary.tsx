import { View } from 'react-native';
import EstimateCaveat from '../../../components/EstimateCaveat';
import GroupHeading from '../../../components/GroupHeading';
import Notice from '../../../components/Notice';
import SwatchBand from '../../../components/SwatchBand';
import Typography from '../../../components/Typography';
import {
  type PaintLinks,
  type SharedScheme,
  predictLinkedHexes,
} from '../../../domain/imports/sharedScheme';
import { formatCount, joinDetails } from '../../../domain/text';

interface Props {
  scheme: SharedScheme;
  links: PaintLinks;
  paintCount: number;
}

export default function SchemeSummary({ scheme, links, paintCount }: Props) {
  const unlinkedCount = paintCount - links.size;
  return (
    <View className="gap-3 pb-1 pt-1">
      <View className="gap-0.5">
        <Typography role="heading" variant="title">
          {scheme.name}
        </Typography>
        <Typography variant="detail">
          {joinDetails(
            formatCount(scheme.recipes.length, 'layer'),
            formatCount(paintCount, 'paint'),
          )}
        </Typography>
      </View>
      {scheme.description !== '' && <Typography numberOfLines={3}>{scheme.description}</Typography>}
      <SwatchBand hexes={predictLinkedHexes(scheme, links)} />
      <EstimateCaveat />
      {scheme.mixConflictLines.length > 0 && (
        <Notice
          tone="caution"
          message={`This file has been edited. Where the Mix cell differs from the numbered paint columns, those columns are used: line ${scheme.mixConflictLines.join(', ')}.`}
        />
      )}
      {paintCount > 0 && (
        <GroupHeading
          title="Paints"
          detail={`${links.size} of ${paintCount} from your shelf`}
          className="pt-2"
        />
      )}
      {unlinkedCount > 0 && (
        <Notice
          tone="info"
          message={`${formatCount(unlinkedCount, 'paint')} will go on your wishlist. Tap a paint to use one of yours instead.`}
        />
      )}
    </View>
  );
}
