import { StyleSheet } from 'react-native';
import { Button, Page, Row } from '../../components/common';
import { TeamRoster } from '../../components/Team';
import { GAP } from '../../constants/tokens';
import { ALL_TEAMS } from '../../hooks/captain/useBriefing';
import { useLedEvent } from '../../hooks/captain/useLedEvent';

// The rows' state is in TeamRoster, so that a mark does not re-render the page frame.
export function Team({ navigation, route }) {
  const { eventId, teamId } = route.params;
  const { event, eventLabel, leadsEveryTeam } = useLedEvent(eventId);

  function openBriefing() {
    const defaultTeamIds = leadsEveryTeam ? '' : ALL_TEAMS;
    navigation.navigate('Briefing', { eventId, teamIds: teamId ?? defaultTeamIds });
  }

  const footer = event && (
    <Row gap="sm">
      <Button
        label="Scan a badge"
        icon="scan"
        style={styles.footerButton}
        onPress={() => navigation.navigate('BadgeScan', { eventId })}
      />
      <Button
        label="Brief team"
        icon="reader-outline"
        tone="brand"
        style={styles.footerButton}
        onPress={openBriefing}
      />
    </Row>
  );

  return (
    <Page title="Team" subtitle={eventLabel} scrolls={false} footer={footer}>
      <TeamRoster eventId={eventId} teamId={teamId} />
    </Page>
  );
}

const styles = StyleSheet.create({
  footerButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: GAP.xs },
});
