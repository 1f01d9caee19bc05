import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChecklistList, ChecklistSheet } from '../../components/Checklists';
import { Button, Page, Segments } from '../../components/common';
import { EventList, NewEventSheet } from '../../components/Events';
import { VenueList, VenueSheet } from '../../components/Venues';
import { WIDTH } from '../../constants/tokens';
import { createChecklistItem } from '../../hooks/control/useChecklistForm';
import { useVenueRecords } from '../../hooks/control/useSetupRecords';

const NEW_VENUE = { name: '' };
const FIRST_VENUE_EDITOR = {
  venue: NEW_VENUE,
  notice: 'Every event is held at a venue, so add yours first.',
};

// `createEditor(venues)` returns the editor state for the section's add button.
const SECTIONS = [
  {
    value: 'events',
    label: 'Events',
    addLabel: 'Add event',
    createEditor: (venues) => ({
      event: { name: '', date: '', venueId: venues.length === 1 ? venues[0].id : null },
    }),
  },
  {
    value: 'venues',
    label: 'Venues & posts',
    addLabel: 'Add venue',
    createEditor: () => ({ venue: NEW_VENUE }),
  },
  {
    value: 'checklists',
    label: 'Checklists',
    addLabel: 'Add checklist',
    createEditor: () => ({ checklist: { name: '', items: [createChecklistItem()] } }),
  },
];

export function EventsAndPosts({ navigation, route }) {
  const section = SECTIONS.find(({ value }) => value === route.params?.section) ?? SECTIONS[0];
  const { query: venuesQuery, activeRecords: venues } = useVenueRecords();

  function createEditor() {
    const needsVenue = section.value === 'events' && venuesQuery.data && venues.length === 0;
    return needsVenue ? FIRST_VENUE_EDITOR : section.createEditor(venues);
  }

  // One of `{ event }`, `{ venue }` or `{ checklist }`, holding the form's initial values.
  const [editor, openEditor] = useState(() =>
    route.params?.opensForm === true ? createEditor() : {},
  );
  const closeEditor = () => openEditor({});
  // Keeps the one-off `opensForm` param out of the URL.
  useEffect(() => {
    navigation.setParams({ opensForm: undefined });
  }, [navigation]);

  function openEvent(eventId) {
    closeEditor();
    navigation.navigate('EventDetail', { eventId });
  }

  function openVenue(venueId) {
    closeEditor();
    navigation.navigate('VenueDetail', { venueId });
  }

  return (
    <Page
      title="Events & Posts"
      isFullWidth
      scrolls={false}
      actions={
        <Button label={section.addLabel} size="small" onPress={() => openEditor(createEditor())} />
      }
    >
      <Segments
        label="Section"
        isLabelHidden
        options={SECTIONS}
        value={section.value}
        onChange={(value) => navigation.setParams({ section: value })}
        style={styles.sections}
      />
      {section.value === 'events' && <EventList onOpen={openEvent} />}
      {section.value === 'venues' && <VenueList onOpen={openVenue} />}
      {section.value === 'checklists' && (
        <ChecklistList onOpen={(checklist) => openEditor({ checklist })} />
      )}
      {editor.event && (
        <NewEventSheet
          event={editor.event}
          venues={venues}
          onSaved={openEvent}
          onClose={closeEditor}
        />
      )}
      {editor.venue && (
        <VenueSheet
          venue={editor.venue}
          notice={editor.notice}
          onSaved={openVenue}
          onClose={closeEditor}
        />
      )}
      {editor.checklist && <ChecklistSheet template={editor.checklist} onClose={closeEditor} />}
    </Page>
  );
}

const styles = StyleSheet.create({ sections: { maxWidth: WIDTH.dialog } });
