import { ConfirmTaskSheet } from './ConfirmTaskSheet';
import { PortraitSheet } from './PortraitSheet';
import { UserSheet } from './UserSheet';

const buildConfirmations = ({ name, email }) => ({
  invite: {
    title: `Invite ${name}?`,
    message: `We will e-mail ${email} with how to open Tabard and sign in.`,
    confirmLabel: 'Yes, send it',
  },
  signOut: {
    title: `Sign ${name} out everywhere?`,
    message:
      'Their passkeys and calendar address stop working too. They can sign in again with an e-mailed code, and their unsent work is kept.',
    confirmLabel: 'Yes, sign out',
    tone: 'danger',
  },
  deactivate: {
    title: `Deactivate ${name}?`,
    message:
      'They are signed out and can’t sign in again. Their future shifts become open slots. Their past records are kept.',
    confirmLabel: 'Yes, deactivate',
    tone: 'danger',
  },
  reactivate: {
    title: `Reactivate ${name}?`,
    message: 'They can sign in and be booked again. Their earlier shifts are not given back.',
    confirmLabel: 'Yes, reactivate',
  },
});

/** The open sheet for `user`, if any. `actions` is the result of useAccountActions. */
export function AccountSheets({ user, actions: { sheetName, setSheetName, confirmAction } }) {
  const closeSheet = () => setSheetName(null);
  if (!sheetName) return null;
  if (sheetName === 'edit') return <UserSheet user={user} onClose={closeSheet} />;
  if (sheetName === 'portrait') {
    return <PortraitSheet user={user} canReplace onClose={closeSheet} />;
  }
  return (
    <ConfirmTaskSheet
      {...buildConfirmations(user)[sheetName]}
      onConfirm={confirmAction}
      onClose={closeSheet}
    />
  );
}
