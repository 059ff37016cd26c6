import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import TextField from '../../../components/TextField';
import { type InventoryDocument, parseInventoryList } from '../../../documents/inventoryImport';
import { getUserFacingMessage } from '../../../domain/errors';
import SourceCard from '../SourceCard';

const EXAMPLE_LIST = 'Abaddon Black\n2x Nuln Oil\nVallejo Bonewhite';

// On a phone the field otherwise grows to the height of the whole list.
const styles = StyleSheet.create({ input: { maxHeight: 200 } });

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: (list: InventoryDocument) => void;
}

export default function PastedListCard({ text, onChangeText, onSubmit }: Props) {
  const [refusal, setRefusal] = useState<string>();

  function submitList() {
    try {
      onSubmit(parseInventoryList(text));
    } catch (error) {
      setRefusal(getUserFacingMessage(error, 'Couldn’t read this list.'));
    }
  }

  return (
    <SourceCard
      title="From a list"
      description="One paint a line, or cells copied from a spreadsheet."
    >
      <TextField
        label="Paint list"
        placeholder={EXAMPLE_LIST}
        value={text}
        onChangeText={nextText => {
          setRefusal(undefined);
          onChangeText(nextText);
        }}
        error={refusal}
        multiline
        autoCorrect={false}
        style={styles.input}
      />
      <Button
        label="Review list"
        variant="secondary"
        isDisabled={text.trim() === ''}
        onPress={submitList}
      />
    </SourceCard>
  );
}
