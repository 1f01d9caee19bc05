import { getCategoryIcon, getConcernTone } from '../../utils/concerns';
import { Column, Heading, IconWell, Row } from '../common';
import { ConcernChips } from './ConcernChips';

export function ConcernHeading({ concern, subtitle }) {
  return (
    <Row align="flex-start">
      <IconWell icon={getCategoryIcon(concern.category)} tone={getConcernTone(concern)} />
      <Column flex={1}>
        <Heading title={concern.category} subtitle={subtitle} />
      </Column>
      <Column gap="xs" align="flex-end">
        <ConcernChips concern={concern} />
      </Column>
    </Row>
  );
}
