import Copy from 'lucide-react-native/icons/copy';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import SwatchBand from '../../../components/SwatchBand';
import Typography from '../../../components/Typography';
import { type SchemeSummary, formatSchemeUsage } from '../../../domain/scheme';
import { formatCount, joinDetails } from '../../../domain/text';

interface Props {
  scheme: SchemeSummary;
  onOpen: (schemeId: string) => void;
  onDuplicate: (schemeId: string) => void;
}

export default memo(function SchemeCard({ scheme, onOpen, onDuplicate }: Props) {
  const { id, name, predictedHexes, miniatureCount } = scheme;
  return (
    <Card className="mb-3">
      <Pressable role="button" onPress={() => onOpen(id)} className="gap-3 p-4 active:opacity-70">
        <View className="gap-0.5 pr-10">
          <Typography variant="heading">{name}</Typography>
          <Typography variant="detail">
            {joinDetails(
              formatCount(predictedHexes.length, 'layer'),
              formatSchemeUsage(miniatureCount),
            )}
          </Typography>
        </View>
        {predictedHexes.length > 0 && <SwatchBand hexes={predictedHexes} />}
      </Pressable>
      <View className="absolute right-1.5 top-1.5">
        <IconButton
          icon={Copy}
          iconSize={18}
          label={`Duplicate ${name}`}
          onPress={() => onDuplicate(id)}
        />
      </View>
    </Card>
  );
});
