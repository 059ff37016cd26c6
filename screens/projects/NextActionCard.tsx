import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Button from '../../components/Button';
import Typography from '../../components/Typography';
import { useFeedback } from '../../contexts/FeedbackContext';
import type { NextAction } from '../../domain/nextAction';
import { lineSchema } from '../../domain/validation';
import { useCooldown } from '../../hooks/useCooldown';
import { useCompleteNextAction, useUndoNextAction } from '../../hooks/useProjects';
import TextFormSheet from './TextFormSheet';

interface Props {
  nextAction: NextAction | null;
  /** The miniature that a project's action comes from. */
  ownerName?: string;
  /** The text typed for this project or miniature, which tapping the card edits. */
  typedText: string | null;
  onSaveText: (text: string, onSuccess: () => void) => void;
}

export default function NextActionCard({ nextAction, ownerName, typedText, onSaveText }: Props) {
  const { showToast } = useFeedback();
  const completeNextAction = useCompleteNextAction();
  const undoNextAction = useUndoNextAction();
  const { isCoolingDown, startCooldown } = useCooldown();
  const [isEditing, setIsEditing] = useState(false);
  const closeForm = () => setIsEditing(false);

  function completeAction(action: NextAction) {
    startCooldown();
    completeNextAction.run(action, {
      onSuccess: snapshot =>
        showToast({
          message: `Done: ${action.text}`,
          action: { label: 'Undo', onPress: () => undoNextAction.run(snapshot) },
        }),
    });
  }

  return (
    <View className="flex-row items-center rounded-medium bg-accent-tint pr-3">
      <Pressable
        role="button"
        onPress={() => setIsEditing(true)}
        className="flex-1 gap-0.5 p-3.5 active:opacity-60"
      >
        <Typography variant="overline" color="accent">
          Next action
        </Typography>
        <Typography variant="label" color={nextAction ? 'strong' : 'muted'}>
          {nextAction?.text ?? 'Tap to note what comes next'}
        </Typography>
        {ownerName ? <Typography variant="detail">{ownerName}</Typography> : null}
      </Pressable>
      {nextAction && (
        <Button
          label="Done"
          accessibleName="Mark next action done"
          icon={Check}
          variant="secondary"
          isDisabled={isCoolingDown}
          onPress={() => completeAction(nextAction)}
        />
      )}
      {isEditing && (
        <TextFormSheet
          title="What comes next?"
          label="Next action"
          hint="Leave this empty to show the first unticked brush step."
          schema={lineSchema}
          initialText={typedText ?? ''}
          onSubmit={text => onSaveText(text, closeForm)}
          onClose={closeForm}
        />
      )}
    </View>
  );
}
