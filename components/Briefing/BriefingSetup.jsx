import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { formatTimeRelativeTo } from '../../rules/time';
import { isAwaitingBriefing } from '../../utils/teams';
import { formatCount, joinParts } from '../../utils/text';
import { Button, Column, Heading, ListItem, Panel } from '../common';
import { CheckboxItem } from './CheckboxItem';

function DocumentList({ briefing }) {
  const { event, recordedBriefings, teamIds, now } = briefing;
  const teamBriefings = recordedBriefings.filter((recordedBriefing) =>
    recordedBriefing.teamIds.some((id) => teamIds.includes(id)),
  );
  return (
    <Panel isList>
      {event.briefingFileId ? (
        <ListItem
          icon="document-text-outline"
          title="Open the briefing PDF"
          onPress={briefing.openCurrentDocument}
        />
      ) : (
        <ListItem
          icon="document-outline"
          tone="neutral"
          title="No PDF for this event"
          subtitle="You can still record who you briefed."
        />
      )}
      {teamBriefings.map((teamBriefing) => {
        const usedEarlierPdf =
          Boolean(teamBriefing.fileId) && teamBriefing.fileId !== event.briefingFileId;
        return (
          <ListItem
            key={teamBriefing.id}
            icon="checkmark-done"
            tone="good"
            title={`${teamBriefing.attendeeIds.length} briefed at ${formatTimeRelativeTo(teamBriefing.at, now)}`}
            subtitle={joinParts(
              `By ${teamBriefing.captainName}`,
              usedEarlierPdf && 'Earlier PDF',
              teamBriefing.isPending && 'Not sent yet',
            )}
            onPress={usedEarlierPdf ? () => briefing.showDocument(teamBriefing.fileId) : undefined}
          />
        );
      })}
    </Panel>
  );
}

function AttendeeHeading({ briefing }) {
  const { members } = briefing;
  const briefedCount = members.filter((member) => member.briefedAt).length;
  const title = briefedCount === 0 ? 'Who attended' : 'Another sitting, for latecomers';
  return (
    <Column gap="sm">
      <Heading
        title={briefedCount === members.length ? 'Everyone is briefed' : title}
        subtitle={`${briefedCount} of ${members.length} briefed so far`}
      />
      {members.some(isAwaitingBriefing) && (
        <Button
          label="Tick all who have arrived"
          icon="checkmark-done"
          tone="brand"
          onPress={briefing.tickArrivals}
        />
      )}
    </Column>
  );
}

/** `briefing` is the result of useBriefing. */
export function BriefingSetup({ briefing }) {
  return (
    <Column gap="lg" style={styles.container}>
      {briefing.teams.length > 1 && (
        <Panel title="Teams to brief" isList>
          {briefing.teams.map((team) => (
            <CheckboxItem
              key={team.id}
              title={team.name}
              subtitle={formatCount(team.memberCount, 'steward')}
              isChecked={briefing.teamIds.includes(team.id)}
              onPress={() => briefing.toggleTeam(team.id)}
            />
          ))}
        </Panel>
      )}
      <DocumentList briefing={briefing} />
      {briefing.members.length > 0 && <AttendeeHeading briefing={briefing} />}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: GAP.md } });
