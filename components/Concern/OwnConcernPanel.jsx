import { CONCERN_STATUS_LABELS } from '../../rules/concerns';
import { formatDateTime, formatTimeRelativeTo } from '../../rules/time';
import { CONCERN_STATUS_TONES, formatConcernPlace } from '../../utils/concerns';
import { Column, Icon, Notice, Panel, Row, StyledText, Tappable } from '../common';
import { AuthorActions } from './AuthorActions';
import { ConcernHeading } from './ConcernHeading';

function ControlNote({ concern }) {
  const update = concern.updates.findLast(({ note, status }) => note && status !== 'withdrawn');
  if (!update) return null;
  const tone = CONCERN_STATUS_TONES[update.status];
  const time = formatTimeRelativeTo(update.at, concern.createdAt);
  return (
    <Notice tone={tone} icon="chatbox-outline" message={update.note}>
      <StyledText variant="support" color={tone}>
        {CONCERN_STATUS_LABELS[update.status]} by {update.actorName}, {time}
      </StyledText>
    </Notice>
  );
}

export function OwnConcernPanel({ concern, onPress, style }) {
  return (
    <Panel style={style}>
      <Tappable onPress={onPress}>
        <Column>
          <ConcernHeading concern={concern} subtitle={formatDateTime(concern.createdAt)} />
          <StyledText numberOfLines={3} color={concern.status === 'withdrawn' ? 'faint' : 'strong'}>
            {concern.description}
          </StyledText>
          <Row gap="sm">
            <Row flex={1} gap="xs">
              <Icon name="location-outline" size={16} />
              <StyledText variant="support" color="second">
                {formatConcernPlace(concern)}
              </StyledText>
            </Row>
            {Boolean(concern.photoFileId) && <Icon name="image-outline" size={16} />}
            <Icon name="chevron-forward" size={18} color="faint" />
          </Row>
        </Column>
      </Tappable>
      <ControlNote concern={concern} />
      <AuthorActions key={concern.id} concern={concern} />
    </Panel>
  );
}
