import { Platform } from 'react-native';
import { EmptyMessage, Notice, Panel } from '../common';

// On iOS, isEnrolledAsync is also false when the app is denied Face ID.
const ENROLMENT_INSTRUCTIONS = Platform.select({
  ios: 'In Settings, set up Face ID or Touch ID, and allow Face ID for Tabard.',
  android: 'In Settings, open Security and add a fingerprint or face.',
  default:
    'In Settings, add a face or fingerprint: under Face ID & Passcode on an iPhone, or Security on Android.',
});

export function LockedBadge({ lockState, shift, onUnlock }) {
  const nextMark = shift.status === 'arrived' ? 'as left' : 'arrived';
  const captainNotice = (
    <Notice
      icon="people"
      message={`Your captain, ${shift.captainName}, can mark you ${nextMark} instead.`}
    />
  );

  if (lockState === 'not_enrolled') {
    return (
      <>
        <Panel>
          <EmptyMessage
            icon="finger-print"
            tone="caution"
            title="Set up device lock to use your badge."
            message={ENROLMENT_INSTRUCTIONS}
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
