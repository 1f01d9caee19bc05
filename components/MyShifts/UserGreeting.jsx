import { StyleSheet } from 'react-native';
import { GAP, HEADER_TEXT_LIMITS } from '../../constants/tokens';
import { getLondonTime } from '../../rules/time';
import { AlertBell } from '../Alerts';
import { Column, Panel, Portrait, Row, StyledText } from '../common';

function formatSalutation(now) {
  const time = getLondonTime(now);
  if (time < '12:00') return 'Good morning';
  return time < '18:00' ? 'Good afternoon' : 'Good evening';
}

export function UserGreeting({ user, now }) {
  return (
    <Panel style={styles.panel}>
      <Row>
        <Portrait name={user.name} photoUrl={user.photoUrl} size={44} />
        <Column flex={1} gap={null}>
          <StyledText variant="bodyStrong" {...HEADER_TEXT_LIMITS}>
            {formatSalutation(now)}, {user.name.split(' ')[0]}
          </StyledText>
          <StyledText variant="support" color="second" {...HEADER_TEXT_LIMITS}>
            {user.orgName}
          </StyledText>
        </Column>
        <AlertBell />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: GAP.md } });
