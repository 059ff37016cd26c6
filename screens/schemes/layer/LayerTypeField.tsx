import { memo } from 'react';
import { useController } from 'react-hook-form';
import ChoicePills from '../../../components/ChoicePills';
import { LAYER_TYPES, type LayerType } from '../../../domain/layer';
import type { LayerFormControl } from './useLayerForm';

interface Props {
  control: LayerFormControl;
  onChoose: () => void;
}

export default memo(function LayerTypeField({ control, onChoose }: Props) {
  const { value, onChange } = useController({ control, name: 'type' }).field;

  function chooseType(type: LayerType) {
    onChange(type);
    onChoose();
  }

  return (
    <ChoicePills
      variant="filter"
      label="Layer type"
      options={LAYER_TYPES}
      value={value}
      onChange={chooseType}
    />
  );
});
