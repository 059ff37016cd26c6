import clsx from 'clsx';
import { View } from 'react-native';
import BottleStatusTag from '../../../components/BottleStatusTag';
import MixLineSwatch from '../../../components/MixLineSwatch';
import Typography from '../../../components/Typography';
import type { BottleStatus } from '../../../domain/bottle';
import { type RecipeLine, formatDrops, formatParts } from '../../../domain/recipeLines';
import { joinDetails } from '../../../domain/text';

interface Props {
  line: RecipeLine;
  status: BottleStatus | undefined;
  dropLabel: string;
  /** False when at most one row is measured, so that its parts mean nothing. */
  hasRatio: boolean;
  hasDivider: boolean;
}

export default function DeskMixLine({ line, status, dropLabel, hasRatio, hasDivider }: Props) {
  const { name, bottle, parts, drops } = line;
  const partsText = hasRatio || parts === null ? formatParts(parts) : '';
  const amount = drops === null ? partsText : formatDrops(drops, dropLabel);
  const details = joinDetails(drops !== null && partsText, bottle?.brand);
  return (
    <View
      className={clsx('flex-row items-center gap-3 border-rule py-3', hasDivider && 'border-b')}
    >
      <MixLineSwatch line={line} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="max-w-full grow basis-20">
          <Typography variant="largeLabel">{name}</Typography>
          <View className="flex-row flex-wrap items-center gap-x-2">
            {details !== '' && (
              <Typography variant="detail" className="max-w-full">
                {details}
              </Typography>
            )}
            {status && status !== 'owned' && <BottleStatusTag status={status} />}
          </View>
        </View>
        {amount !== '' && (
          <Typography variant="title" className="max-w-full">
            {amount}
          </Typography>
        )}
      </View>
    </View>
  );
}
