import { useIsWide } from '../../hooks/common/useIsWide';
import { Button } from '../common';

export function RotaHeaderActions({ rota, onOpenSheet }) {
  const isWide = useIsWide();
  if (rota.event.cancelled || rota.rows.length === 0) return null;
  return (
    <>
      <Button
        label="Add slots"
        icon="add"
        tone="brand"
        size="small"
        onPress={() => onOpenSheet({ name: 'add' })}
      />
      <Button
        label={isWide ? 'Fill open slots' : 'Fill'}
        aria-label="Fill open slots"
        icon="flash-outline"
        tone="brand"
        size="small"
        onPress={() => onOpenSheet({ name: 'fill' })}
      />
    </>
  );
}
