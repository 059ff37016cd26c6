import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import Typography from '../../../components/Typography';
import { type Bottle, getCoverage } from '../../../domain/bottle';
import { hexSchema } from '../../../domain/validation';
import { useSaveBottle } from '../../../hooks/useBottles';
import FormSheet from '../../FormSheet';
import SwatchField from '../../paints/SwatchField';

const swatchFormSchema = z.object({ swatchHex: hexSchema });

interface Props {
  bottle: Bottle;
  onSaved: (bottle: Bottle) => void;
  onClose: () => void;
}

export default function SwatchFormSheet({ bottle, onSaved, onClose }: Props) {
  const saveBottle = useSaveBottle();
  const form = useForm({
    resolver: zodResolver(swatchFormSchema),
    defaultValues: { swatchHex: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'swatchHex' });
  return (
    <FormSheet
      title={bottle.name}
      submitLabel="Save swatch"
      form={form}
      onSubmit={({ swatchHex }) =>
        saveBottle.run(
          { bottleId: bottle.id, fields: { ...bottle, swatchHex } },
          { onSuccess: onSaved },
        )
      }
      onClose={onClose}
    >
      <Typography color="muted">
        The swatch is saved to the bottle, for every layer that uses it.
      </Typography>
      <SwatchField
        text={field.value}
        onChangeText={field.onChange}
        coverage={getCoverage(bottle)}
        error={fieldState.error?.message}
      />
    </FormSheet>
  );
}
