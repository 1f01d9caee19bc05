import { StyleSheet } from 'react-native';
import { Button, Column, Page, Row } from '../../components/common';
import { TeamRoster } from '../../components/Team';
import { GAP } from '../../constants/tokens';
import { ALL_TEAMS } from '../../hooks/captain/useBriefing';
import { useLedEvent } from '../../hooks/captain/useLedEvent';

// The rows' state is in TeamRoster, so that a mark does not re-render the page frame.
export function Team({ navigation, route }) {
  const { eventId, teamId } = route.params;
  const { eventLabel, leadsEveryTeam } = useLedEvent(eventId);

  function openBriefing() {
    const defaultTeamIds = leadsEveryTeam ? '' : ALL_TEAMS;
    navigation.navigate('Briefing', { eventId, teamIds: teamId ?? defaultTeamIds });
  }

  const footer = (
    <Row gap="sm">
      <Column flex={1}>
        <Button
          label="Scan a badge"
          icon="scan"
          style={styles.footerButton}
          onPress={() => navigation.navigate('BadgeScan', { eventId })}
        />
      </Column>
      <Column flex={1}>
        <Button
          label="Brief team"
          icon="reader-outline"
          tone="brand"
          style={styles.footerButton}
          onPress={openBriefing}
        />
      </Column>
    </Row>
  );

  return (
    <Page title="Team" subtitle={eventLabel} scrolls={false} footer={footer}>
      <TeamRoster eventId={eventId} teamId={teamId} />
    </Page>
  );
}

const styles = StyleSheet.create({ footerButton: { paddingHorizontal: GAP.xs } });
