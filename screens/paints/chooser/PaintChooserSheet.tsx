import type { ComponentProps } from 'react';
import Sheet from '../../../components/Sheet';
import PaintChooser from './PaintChooser';

interface Props extends ComponentProps<typeof PaintChooser> {
  title: string;
  onClose: () => void;
}

/** Stays open after a pick, until the caller closes it. */
export default function PaintChooserSheet({ title, onClose, ...chooserProps }: Props) {
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <PaintChooser {...chooserProps} />
    </Sheet>
  );
}
