import Button from '../../../components/Button';
import Footer from '../../../components/Footer';
import TaskProgress from '../../../components/TaskProgress';
import type { ImportPlan } from '../../../domain/imports/importPlan';
import { formatCount } from '../../../domain/text';
import { useImportInventory } from '../../../hooks/useCsvImports';

interface Props {
  plan: ImportPlan;
  onImported: (addedCount: number) => void;
}

export default function ImportFooter({ plan: { additions }, onImported }: Props) {
  const importInventory = useImportInventory();
  return (
    <Footer>
      {importInventory.isPending ? (
        <TaskProgress label="Adding your paints" progress={importInventory.progress} />
      ) : (
        <Button
          label={
            additions.size > 0
              ? `Add ${formatCount(additions.size, 'paint')}`
              : 'Nothing new to add'
          }
          isDisabled={additions.size === 0}
          onPress={() => importInventory.run(additions, { onSuccess: onImported })}
        />
      )}
    </Footer>
  );
}
