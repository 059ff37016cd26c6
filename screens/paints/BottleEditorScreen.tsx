import type { ScreenProps } from '../../navigation/types';
import ExistingBottleLoader from './editor/ExistingBottleLoader';
import NewBottleEditor from './editor/NewBottleEditor';

export default function BottleEditorScreen({ route }: ScreenProps<'BottleEditor'>) {
  const { bottleId, initialName = '' } = route.params;
  return bottleId === undefined ? (
    <NewBottleEditor initialName={initialName} />
  ) : (
    <ExistingBottleLoader bottleId={bottleId} />
  );
}
