import type { ComponentProps } from 'react';
import ColorField from '../../components/ColorField';
import { getInputError, hexSchema } from '../../domain/validation';

const HEX_PREFIX = /^#?[0-9a-f]{0,6}$/i;

type Props = Omit<ComponentProps<typeof ColorField>, 'error'>;

/** A ColorField that is never submitted, so it shows an error once more typing cannot fix it. */
export default function TargetColorField(props: Props) {
  const text = props.text.trim();
  const error = HEX_PREFIX.test(text) ? undefined : getInputError(hexSchema, text);
  return <ColorField {...props} error={error} />;
}
