import { SignedOutPage } from '../../components/AppFrame';
import { Button, ListItem, Panel } from '../../components/common';
import { usePreferences } from '../../hooks/common/usePreferences';

export function Introduction() {
  const [, updatePreferences] = usePreferences();
  return (
    <SignedOutPage
      title="Welcome to Tabard"
      subtitle="Your shifts, badge and safety reports in one place."
    >
      <Panel isList>
        <ListItem
          icon="calendar-outline"
          title="Know where to be"
          subtitle="Every shift, post and change, as soon as control makes it."
        />
        <ListItem
          icon="qr-code-outline"
          title="Check in with your badge"
          subtitle="Locked to your face or fingerprint."
        />
        <ListItem
          icon="cloud-offline-outline"
          title="No signal needed"
          subtitle="What you record is kept, and sent when it can be."
        />
      </Panel>
      <Button
        label="Get started"
        size="large"
        onPress={() => updatePreferences({ hasSeenIntroduction: true })}
      />
    </SignedOutPage>
  );
}
