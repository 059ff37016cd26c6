import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import MenuButton from '../../../components/MenuButton';
import { useExportLayers } from '../../../hooks/useCsvExports';
import { useExportPaintCard } from '../../../hooks/usePdfExports';

interface Props {
  schemeId: string;
  isEmpty: boolean;
}

export default function SchemeExportMenu({ schemeId, isEmpty }: Props) {
  const exportPaintCard = useExportPaintCard();
  const exportLayers = useExportLayers();
  return (
    <MenuButton
      icon={Share}
      label="Export"
      isDisabled={isEmpty}
      isBusy={exportPaintCard.isPending || exportLayers.isPending}
      items={[
        {
          icon: FileText,
          title: 'Paint card PDF',
          subtitle: 'To print and keep at the desk',
          onPress: () => exportPaintCard.run(schemeId),
        },
        {
          icon: FileSpreadsheet,
          title: 'Layer CSV',
          subtitle: 'For a spreadsheet, or a friend’s Ferrule',
          onPress: () => exportLayers.run(schemeId),
        },
      ]}
    />
  );
}
