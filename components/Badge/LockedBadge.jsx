import { EmptyMessage, Notice, Panel } from '../common';

export function LockedBadge({ lockState, captainName, onUnlock }) {
  const captainNotice = (
    <Notice icon="people" message={`Your captain, ${captainName}, can mark you arrived instead.`} />
  );

  if (lockState === 'not_enrolled') {
    return (
      <>
        <Panel>
          <EmptyMessage
            icon="finger-print"
            tone="caution"
            title="Set up device lock to use your badge."
            message="Open your device’s Settings and add a face or fingerprint. Look under Face ID & Passcode on an iPhone, or Security on Android. Already set up? On an iPhone, allow Face ID for Tabard in Settings."
            action={{ label: 'Try again', icon: 'refresh', onPress: onUnlock }}
          />
        </Panel>
        {captainNotice}
      </>
    );
  }

  const hasFailed = lockState === 'failed';
  return (
    <>
      <Panel>
        <EmptyMessage
          icon="lock-closed"
          title="Your badge is locked"
          message={
            hasFailed
              ? 'That didn’t unlock it. Try again with your face, fingerprint or passcode.'
              : 'Unlock it with your face or fingerprint, so that nobody else can sign on as you.'
          }
          action={{
            label: 'Unlock badge',
            icon: 'finger-print',
            size: 'large',
            isBusy: lockState === 'prompting',
            disabled: lockState === 'prompting',
            onPress: onUnlock,
          }}
        />
      </Panel>
      {hasFailed && captainNotice}
    </>
  );
}
