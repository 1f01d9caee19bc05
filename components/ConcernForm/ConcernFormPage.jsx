import { useState } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/common/useNow';
import { useSectionScroll } from '../../hooks/common/useSectionScroll';
import { useConcernForm } from '../../hooks/steward/useConcernForm';
import { useIsOnline } from '../../hooks/data/useSyncStatus';
import { MINUTE_MS } from '../../rules/time';
import {
  Column,
  EmptyMessage,
  Notice,
  Page,
  Panel,
  QueryBoundary,
  FormSubmit,
  SwitchField,
  TextField,
} from '../common';
import { EventSelector } from '../EventSelector';
import { PhotoField } from '../Photo';
import { CategoryChoices } from './CategoryChoices';
import { ClearFormButton } from './ClearFormButton';
import { DraftChoice } from './DraftChoice';
import { LocationFields } from './LocationFields';
import { PinSummary } from './PinSummary';

const RECENT_EDIT_MS = 10 * MINUTE_MS;
const HINTS_BY_SOURCE = {
  app: {
    description: 'What can you see? Is anyone at risk?',
    urgent: 'Stays on control’s screens until they acknowledge it',
  },
  radio: {
    description: 'What did the caller say?',
    urgent: 'Stays in a red bar until it is acknowledged',
  },
};

function ConcernForm({ defaults, source, isRecentlyEdited, onEdit, onSubmitted, ...pageProps }) {
  const isOnline = useIsOnline();
  const { scrollRef, contentRef, registerSection, scrollToSection } = useSectionScroll();
  const { form, location, draftChoice } = useConcernForm({
    defaults,
    source,
    isRecentlyEdited,
    onEdit,
    onInvalidSection: scrollToSection,
    onSubmitted,
  });
  const isFromRadio = source === 'radio';

  if (draftChoice) {
    return (
      <Page {...pageProps}>
        <DraftChoice values={form.values} location={location} draftChoice={draftChoice} />
      </Page>
    );
  }

  const footer = (
    <FormSubmit
      form={form}
      label={isFromRadio ? 'Log concern' : 'Send report'}
      blockedLabel={!location.floor && 'Choose an event with a plan'}
    />
  );

  return (
    <Page {...pageProps} subtitle={location.event?.name} footer={footer} scrollRef={scrollRef}>
      <Column ref={contentRef} collapsable={false}>
        {!isOnline && !isFromRadio && (
          <Notice
            tone="caution"
            icon="radio-outline"
            message="No signal, so this will be sent later. If it is urgent, use your radio."
          />
        )}
        <PinSummary location={location} onPress={() => scrollToSection('location')} />
        <View ref={registerSection('category')} collapsable={false}>
          <Panel title="What is it?">
            <CategoryChoices {...form.getFieldProps('category')} />
            <View ref={registerSection('description')} collapsable={false}>
              <TextField
                label="Description"
                placeholder={HINTS_BY_SOURCE[source].description}
                multiline
                {...form.getFieldProps('description')}
              />
            </View>
            {isFromRadio && (
              <TextField
                label="Called in by"
                hint="Optional. A name or call sign."
                {...form.getFieldProps('callerName')}
              />
            )}
            <SwitchField
              label="Urgent"
              hint={HINTS_BY_SOURCE[source].urgent}
              tone="danger"
              {...form.getFieldProps('urgent')}
            />
            {!isFromRadio && (
              <PhotoField label="Photo" isOptional {...form.getFieldProps('photoFileId')} />
            )}
          </Panel>
        </View>
        <View ref={registerSection('location')} collapsable={false}>
          <Panel title="Where is it?">
            <EventSelector selection={location} style={{ maxWidth: '100%' }} />
            <LocationFields form={form} location={location} />
          </Panel>
        </View>
        {form.isDirty && <ClearFormButton onClear={form.resetForm} />}
      </Column>
    </Page>
  );
}

/** `defaults` is a useReportDefaults result. `source` is "app" or "radio". */
export function ConcernFormPage({ title, actions, ...formProps }) {
  const { query, eventId, getInitialPin } = formProps.defaults;
  const now = useNow(MINUTE_MS);
  const [lastEditMs, setLastEditMs] = useState(0);
  if (query.data && eventId) {
    // Remounting gives an untouched form the new defaults. An edited one reloads its draft.
    const key = JSON.stringify([eventId, getInitialPin(eventId)]);
    return (
      <ConcernForm
        key={key}
        title={title}
        actions={actions}
        isRecentlyEdited={now - lastEditMs < RECENT_EDIT_MS}
        onEdit={() => setLastEditMs(now)}
        {...formProps}
      />
    );
  }
  return (
    <Page title={title} actions={actions}>
      {query.error && formProps.source === 'app' && (
        <Notice tone="caution" icon="radio-outline" message="If it is urgent, use your radio." />
      )}
      <QueryBoundary query={query}>
        {() => (
          <EmptyMessage
            icon="calendar-outline"
            title="No event to report on"
            message="A concern belongs to an event, and none is planned. Tell your overseer directly."
          />
        )}
      </QueryBoundary>
    </Page>
  );
}
