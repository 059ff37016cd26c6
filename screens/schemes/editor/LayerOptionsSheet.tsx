import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import MenuSheet from '../../../components/MenuSheet';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { type Layer, getLayerTitle } from '../../../domain/layer';
import { useDeleteLayer, useDuplicateLayer, useMoveLayer } from '../../../hooks/useLayers';

interface Props {
  layer: Layer;
  layerCount: number;
  onClose: () => void;
}

export default function LayerOptionsSheet({ layer, layerCount, onClose }: Props) {
  const { requestConfirmation } = useFeedback();
  const moveLayer = useMoveLayer();
  const duplicateLayer = useDuplicateLayer();
  const deleteLayer = useDeleteLayer();
  const moveBy = (offset: number) =>
    moveLayer.run({ layerId: layer.id, toIndex: layer.position + offset });

  function confirmDeletion() {
    requestConfirmation({
      title: `Delete “${getLayerTitle(layer)}”?`,
      message: 'This deletes the layer and its photos. Steps already painted keep their recipe.',
      confirmLabel: 'Delete layer',
      isDestructive: true,
      onConfirm: () => deleteLayer.run(layer.id),
    });
  }

  return (
    <MenuSheet
      title={getLayerTitle(layer)}
      onClose={onClose}
      items={[
        layer.position > 0 && { icon: ArrowUp, title: 'Move up', onPress: () => moveBy(-1) },
        layer.position < layerCount - 1 && {
          icon: ArrowDown,
          title: 'Move down',
          onPress: () => moveBy(1),
        },
        { icon: Copy, title: 'Duplicate layer', onPress: () => duplicateLayer.run(layer.id) },
        { icon: Trash, title: 'Delete layer', isDestructive: true, onPress: confirmDeletion },
      ]}
    />
  );
}
