import type { ComponentProps } from 'react';
import Sheet from '../../../components/Sheet';
import PaintChooser from './PaintChooser';

interface Props extends ComponentProps<typeof PaintChooser> {
  title: string;
  onClose: () => void;
}

/** `onChoose` is called after the sheet has closed, so that iOS can close a sheet beneath it. */
export default function PaintChooserSheet({ title, onChoose, onClose, ...chooserProps }: Props) {
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      {dismissModal => (
        <PaintChooser
          {...chooserProps}
          onChoose={bottle =>
            dismissModal(() => {
              onClose();
              onChoose(bottle);
            })
          }
        />
      )}
    </Sheet>
  );
}
