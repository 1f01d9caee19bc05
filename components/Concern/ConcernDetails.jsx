import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/common/useNow';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import { isAdmin } from '../../rules/roles';
import { formatAge, formatConcernPlace, getConcernTone } from '../../utils/concerns';
import { joinParts } from '../../utils/text';
import { Column, Panel, Row, StyledText } from '../common';
import { StoredPhoto } from '../Photo';
import { PlanView } from '../Plan';
import { AnswerForm } from './AnswerForm';
import { AuthorActions } from './AuthorActions';
import { ConcernHeading } from './ConcernHeading';
import { ConcernHistory } from './ConcernHistory';

/** The floor's plan as it was when the concern was reported. */
const getReportedFloor = (concern) => ({
  id: concern.floorId,
  label: concern.floorLabel,
  planFileId: concern.planFileId,
  widthPx: concern.planWidthPx,
  heightPx: concern.planHeightPx,
});

export function ConcernDetails({ concern }) {
  const user = useCurrentUser();
  const now = useNow();
  const { id, x, y, photoFileId } = concern;
  const pin = { id, x, y, label: 'Concern pin', icon: 'alert', tone: getConcernTone(concern) };
  const subtitle = joinParts(formatConcernPlace(concern), formatAge(concern.createdAt, now));

  return (
    <Column key={id} role="region" aria-label="Concern details" gap="lg">
      <Panel>
        <ConcernHeading concern={concern} subtitle={subtitle} />
        <StyledText selectable>{concern.description}</StyledText>
        {isAdmin(user) && <AnswerForm concern={concern} />}
        {concern.userId === user.id && <AuthorActions concern={concern} />}
      </Panel>
      <Row gap="lg" wraps>
        {Boolean(photoFileId) && (
          <StoredPhoto fileId={photoFileId} label="Photo of the concern" style={styles.image} />
        )}
        <PlanView floor={getReportedFloor(concern)} pins={[pin]} style={styles.image} />
      </Row>
      <ConcernHistory concern={concern} />
    </Column>
  );
}

const styles = StyleSheet.create({ image: { flexGrow: 1, flexBasis: 260, height: 280 } });
