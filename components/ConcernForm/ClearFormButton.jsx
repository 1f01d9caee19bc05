import { useState } from 'react';
import { Button, ConfirmSheet } from '../common';

export function ClearFormButton({ onClear }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Start again" tone="danger" isPlain onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Start again?"
          message="What you have entered will be cleared, and nothing will be sent."
          confirmLabel="Yes, clear it"
          cancelLabel="Keep editing"
          tone="danger"
          onConfirm={onClear}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
