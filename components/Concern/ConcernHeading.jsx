import { getCategoryIcon, getConcernTone } from '../../utils/concerns';
import { Column, Heading, IconWell, Row } from '../common';
import { ConcernChips } from './ConcernChips';

export function ConcernHeading({ concern, subtitle }) {
  return (
    <Row align="flex-start">
      <IconWell icon={getCategoryIcon(concern.category)} tone={getConcernTone(concern)} />
      <Column flex={1} gap="xs">
        <Heading title={concern.category} subtitle={subtitle} />
        <Row gap="xs" wraps>
          <ConcernChips concern={concern} />
        </Row>
      </Column>
    </Row>
  );
}
