import { Column, Row } from './Layout';
import { StyledText } from './StyledText';

export function Heading({ title, subtitle, action, textProps }) {
  return (
    <Row>
      <Column flex={1} gap={null}>
        <StyledText role="heading" aria-level={2} variant="section" {...textProps}>
          {title}
        </StyledText>
        {Boolean(subtitle) && (
          <StyledText variant="support" color="second" {...textProps}>
            {subtitle}
          </StyledText>
        )}
      </Column>
      {action}
    </Row>
  );
}
