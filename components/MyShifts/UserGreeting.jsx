import { getLondonTime } from '../../rules/time';
import { AlertBell } from '../Alerts';
import { ListItem, Panel, Portrait } from '../common';

function formatSalutation(now) {
  const time = getLondonTime(now);
  if (time < '12:00') return 'Good morning';
  return time < '18:00' ? 'Good afternoon' : 'Good evening';
}

export function UserGreeting({ user, now }) {
  return (
    <Panel isList>
      <ListItem
        leading={<Portrait name={user.name} photoUrl={user.photoUrl} size={44} />}
        title={`${formatSalutation(now)}, ${user.name.split(' ')[0]}`}
        subtitle={user.orgName}
        trailing={<AlertBell />}
      />
    </Panel>
  );
}
