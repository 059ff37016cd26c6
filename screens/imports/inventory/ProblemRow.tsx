import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import type { ImportProblem } from '../../../domain/imports/importRow';

interface Props {
  problem: ImportProblem;
}

export default memo(function ProblemRow({ problem }: Props) {
  return (
    <ListRow
      leading={<Icon source={TriangleAlert} color="caution" />}
      title={`Line ${problem.line}`}
      subtitle={problem.message}
    />
  );
});
