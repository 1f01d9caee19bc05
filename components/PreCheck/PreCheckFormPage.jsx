import { View } from 'react-native';
import { useSectionScroll } from '../../hooks/common/useSectionScroll';
import { usePreCheckForm } from '../../hooks/steward/usePreCheckForm';
import { formatCount, joinParts } from '../../utils/text';
import { Column, Meter, Page, StyledText, FormSubmit } from '../common';
import { PreCheckItem } from './PreCheckItem';

export function PreCheckFormPage({ title, subtitle, ...formOptions }) {
  const { scrollRef, contentRef, registerSection, scrollToSection } = useSectionScroll();
  const form = usePreCheckForm({ ...formOptions, onInvalidItem: scrollToSection });
  const { results } = form.values;
  const markedCount = results.filter(({ result }) => result).length;
  const issueCount = results.filter(({ result }) => result === 'Issue').length;

  const footer = (
    <>
      <StyledText variant="label" color="second" isNumeric>
        {joinParts(
          `${markedCount} of ${results.length} checked`,
          issueCount > 0 && `${formatCount(issueCount, 'issue')} will go to control`,
        )}
      </StyledText>
      <Meter label="Items checked" fraction={markedCount / results.length} />
      <FormSubmit form={form} label="Submit" />
    </>
  );

  return (
    <Page title={title} subtitle={subtitle} footer={footer} scrollRef={scrollRef}>
      <Column ref={contentRef} collapsable={false}>
        {results.map(({ itemId, text }, index) => (
          <View
            key={itemId}
            ref={registerSection(index)}
            collapsable={false}
            role="group"
            aria-label={text}
          >
            <PreCheckItem form={form} index={index} />
          </View>
        ))}
      </Column>
    </Page>
  );
}
