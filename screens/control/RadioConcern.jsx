import { ConcernFormPage } from '../../components/ConcernForm';
import { useReportDefaults } from '../../hooks/steward/useReportDefaults';
import { NO_PIN } from '../../utils/concernLocation';

export function RadioConcern({ navigation, route }) {
  const defaults = useReportDefaults();
  const eventId = route.params?.eventId ?? defaults.eventId;
  return (
    <ConcernFormPage
      title="Log a radio call"
      defaults={{ ...defaults, eventId, getInitialPin: () => NO_PIN }}
      source="radio"
      onSubmitted={(params) => navigation.popTo('ConcernInbox', params)}
    />
  );
}
