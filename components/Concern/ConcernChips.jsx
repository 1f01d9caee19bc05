import { getConcernChip, isUrgentAndUnresolved } from '../../utils/concerns';
import { Chip } from '../common';

export function ConcernChips({ concern }) {
  return (
    <>
      <Chip {...getConcernChip(concern)} />
      {concern.urgent && (
        <Chip
          label="Urgent"
          icon="alert-circle"
          tone={isUrgentAndUnresolved(concern) ? 'danger' : 'neutral'}
        />
      )}
    </>
  );
}
