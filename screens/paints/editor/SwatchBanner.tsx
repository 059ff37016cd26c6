import Swatch from '../../../components/Swatch';
import { type BottleForm, useFormSwatch } from './useBottleForm';

interface Props {
  form: BottleForm;
}

export default function SwatchBanner({ form }: Props) {
  const { hex, coverage } = useFormSwatch(form);
  return <Swatch size="banner" hex={hex} coverage={coverage} />;
}
