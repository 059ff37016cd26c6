import type { MiniatureDetail } from '../../../domain/miniatureDetail';
import { suggestMiniatureStatus } from '../../../domain/statusSuggestion';
import { useUpdateMiniature } from '../../../hooks/useMiniatures';
import StatusSuggestion from '../StatusSuggestion';

interface Props {
  detail: MiniatureDetail;
}

export default function MiniatureStatusSuggestion({ detail: { miniature, steps } }: Props) {
  const updateMiniature = useUpdateMiniature();
  return (
    <StatusSuggestion
      status={suggestMiniatureStatus(miniature.status, steps)}
      onAccept={status => updateMiniature.run({ miniatureId: miniature.id, fields: { status } })}
    />
  );
}
