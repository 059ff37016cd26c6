import { View } from 'react-native';
import ListRow from '../../../components/ListRow';
import MixLineSwatch from '../../../components/MixLineSwatch';
import Typography from '../../../components/Typography';
import { formatPaintOrigin } from '../../../domain/bottle';
import type { Mix } from '../../../domain/recipe';
import { formatDrops, formatParts, getMixLines } from '../../../domain/recipeLines';
import type { ScaledMix } from '../../../domain/scaling';
import { joinDetails } from '../../../domain/text';

const NO_COUNT = '–';

interface Props {
  mix: Mix;
  /** Null while the target or the loss allowance is invalid. */
  batch: ScaledMix | null;
  dropLabel: string;
}

export default function DropCounts({ mix, batch, dropLabel }: Props) {
  const measuredLines = getMixLines(mix).filter(line => line.parts !== null);
  return (
    <View>
      {measuredLines.map((line, index) => (
        <ListRow
          key={index}
          leading={<MixLineSwatch line={line} />}
          title={line.bottle?.name ?? line.name}
          subtitle={joinDetails(
            formatParts(line.parts),
            line.bottle && formatPaintOrigin(line.bottle),
          )}
          trailing={
            <Typography variant="display" testID="drop-count">
              {batch?.drops[index] ?? NO_COUNT}
            </Typography>
          }
        />
      ))}
      <ListRow
        title="Total"
        hasDivider={false}
        trailing={
          <Typography variant="heading" className="max-w-[75%]">
            {batch ? formatDrops(batch.total, dropLabel) : NO_COUNT}
          </Typography>
        }
      />
    </View>
  );
}
