import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import type { StackNavigation } from '../../../navigation/types';
import CopyAreaSheet from './CopyAreaSheet';

interface Props {
  schemeId: string;
}

export default function AddLayerButtons({ schemeId }: Props) {
  const navigation = useNavigation<StackNavigation>();
  const [isCopying, setIsCopying] = useState(false);
  return (
    <View className="gap-1">
      <Button
        variant="dashed"
        icon={Plus}
        label="Add a layer"
        onPress={() => navigation.navigate('LayerEditor', { schemeId })}
      />
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <Button
          variant="text"
          icon={ListPlus}
          label="Add several layers"
          onPress={() => navigation.navigate('QuickLayers', { schemeId })}
        />
        <Button
          variant="text"
          icon={Copy}
          label="Copy an area"
          onPress={() => setIsCopying(true)}
        />
      </View>
      {isCopying && <CopyAreaSheet targetSchemeId={schemeId} onClose={() => setIsCopying(false)} />}
    </View>
  );
}
