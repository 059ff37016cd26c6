import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Swatch from '../../../components/Swatch';
import Typography from '../../../components/Typography';
import { type Bottle, formatPaintOrigin, getCoverage } from '../../../domain/bottle';
import PaintChooserSheet from '../../paints/chooser/PaintChooserSheet';

interface Props {
  letter: 'A' | 'B';
  bottle: Bottle | undefined;
  onChoose: (bottle: Bottle) => void;
}

export default function StripPaintButton({ letter, bottle, onChoose }: Props) {
  const [isChoosing, setIsChoosing] = useState(false);
  const name = bottle?.name ?? 'Choose a paint';
  const origin = bottle ? formatPaintOrigin(bottle) : '';

  return (
    <View className="grow basis-40">
      <Pressable
        role="button"
        aria-label={`Paint ${letter}: ${name}`}
        onPress={() => setIsChoosing(true)}
        className="min-h-12 grow flex-row items-center gap-2 rounded-medium border border-control px-2.5 py-1.5 active:opacity-60"
      >
        <Typography variant="label">{letter}</Typography>
        {bottle && <Swatch size="dot" hex={bottle.swatchHex} coverage={getCoverage(bottle)} />}
        <View className="flex-1">
          <Typography variant="smallLabel" numberOfLines={2}>
            {name}
          </Typography>
          {origin !== '' && (
            <Typography variant="detail" numberOfLines={2}>
              {origin}
            </Typography>
          )}
        </View>
      </Pressable>
      {isChoosing && (
        <PaintChooserSheet
          title={`Choose paint ${letter}`}
          onChoose={onChoose}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}
