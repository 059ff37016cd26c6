import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Columns from 'lucide-react-native/icons/columns-3';
import { useState } from 'react';
import ActionRow from '../../../components/ActionRow';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { findLayoutProblem } from '../../../documents/inventory/detectLayout';
import type { InventoryLayout } from '../../../documents/inventory/inventoryLayout';
import type { InventorySource } from '../../../services/imports/inventoryImport';
import { describeLayout } from './columnLabels';
import ColumnMappingSheet from './ColumnMappingSheet';
import LayoutProblemMessage from './LayoutProblemMessage';
import ReviewLoader from './ReviewLoader';
import SourceSummary from './SourceSummary';

interface Props {
  source: InventorySource;
  onImported: (addedCount: number) => void;
}

export default function InventoryPreview({ source, onImported }: Props) {
  const { table } = source;
  const [layout, setLayout] = useState(source.layout);
  // Only the detected layout is validated. A manual mapping overrides the check.
  const [layoutProblem, setLayoutProblem] = useState(() => findLayoutProblem(table, layout));
  const [isMapping, setIsMapping] = useState(false);

  function applyLayout(nextLayout: InventoryLayout) {
    setLayout(nextLayout);
    setLayoutProblem(null);
    setIsMapping(false);
  }

  return (
    <>
      {layoutProblem ? (
        <LayoutProblemMessage
          table={table}
          problem={layoutProblem}
          onApplyLayout={applyLayout}
          onChooseColumns={() => setIsMapping(true)}
        />
      ) : (
        <ReviewLoader inventory={{ table, layout }} onImported={onImported}>
          <SourceSummary source={{ ...source, layout }} />
          <Card className="px-4">
            <ActionRow
              icon={Columns}
              title="Columns"
              subtitle={describeLayout({ table, layout })}
              trailing={<Icon source={ChevronRight} color="muted" />}
              hasDivider={false}
              onPress={() => setIsMapping(true)}
            />
          </Card>
        </ReviewLoader>
      )}
      {isMapping && (
        <ColumnMappingSheet
          inventory={{ table, layout }}
          onApply={applyLayout}
          onClose={() => setIsMapping(false)}
        />
      )}
    </>
  );
}
