import { PortraitSheet } from '../../components/Accounts';
import {
  Button,
  ConfirmSheet,
  ListItem,
  MenuList,
  Notice,
  Page,
  Panel,
  Segments,
} from '../../components/common';
import { ProfileSummary } from '../../components/MyProfile';
import { useMyProfile } from '../../hooks/account/useMyProfile';
import { isAdmin } from '../../rules/roles';
import { formatCount } from '../../utils/text';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function MyProfile() {
  const profile = useMyProfile();
  return (
    <Page title="Profile">
      <ProfileSummary user={profile.user} />
      {!profile.user.photoUrl && (
        <Panel isList>
          <ListItem
            icon="camera-outline"
            tone="caution"
            title="Add your portrait"
            subtitle="It goes on your badge"
            onPress={() => profile.setIsTakingPortrait(true)}
          />
        </Panel>
      )}
      <MenuList menuName="profile" />
      <Panel title="Appearance">
        <Segments
          label="Appearance"
          isLabelHidden
          options={APPEARANCE_OPTIONS}
          value={profile.appearance}
          onChange={profile.setAppearance}
        />
      </Panel>
      <Button
        label="Sign out"
        icon="log-out-outline"
        tone="danger"
        size="large"
        onPress={() => profile.setIsConfirmingSignOut(true)}
      />
      {profile.isTakingPortrait && (
        <PortraitSheet
          user={profile.user}
          canReplace={isAdmin(profile.user)}
          facing="front"
          onClose={() => profile.setIsTakingPortrait(false)}
        />
      )}
      {profile.isConfirmingSignOut && (
        <ConfirmSheet
          title="Sign out?"
          message="Your shifts and badge will be removed from this device. You will need a signal to sign in again."
          confirmLabel="Yes, sign out"
          tone="danger"
          onConfirm={profile.signOut}
          onCancel={() => profile.setIsConfirmingSignOut(false)}
        >
          {profile.unsentCount > 0 && (
            <Notice
              tone="caution"
              title={`${formatCount(profile.unsentCount, 'item')} not sent yet`}
              message="Unsent work stays on this device, hidden. Control won’t get it until you sign in here again."
            />
          )}
        </ConfirmSheet>
      )}
    </Page>
  );
}
