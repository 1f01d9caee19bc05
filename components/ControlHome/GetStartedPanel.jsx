import { useNavigation } from '@react-navigation/native';
import { useVenueRecords } from '../../hooks/control/useSetupRecords';
import { Chip, ListItem, Panel } from '../common';

// `flag` is a field of GET /setup-progress, and `destination` the arguments for `navigate`.
const buildSteps = (progress, venue) => [
  {
    flag: 'hasVenue',
    icon: 'business-outline',
    title: 'Add your venue',
    subtitle: 'With a plan of each floor',
    destination: ['Events', { section: 'venues', opensForm: !progress.hasVenue }],
  },
  {
    flag: 'hasPost',
    icon: 'location-outline',
    title: 'Place the posts',
    subtitle: 'Tap the plan wherever a steward stands',
    destination: venue ? ['VenueDetail', { venueId: venue.id }] : ['Events', { section: 'venues' }],
  },
  {
    flag: 'hasStaff',
    icon: 'people-outline',
    title: 'Invite your people',
    subtitle: 'One by one, or from a spreadsheet',
    destination: ['Accounts'],
  },
  {
    flag: 'hasEvent',
    icon: 'calendar-outline',
    title: 'Create an event',
    subtitle: 'With its teams and captains',
    destination: ['Events', { opensForm: !progress.hasEvent }],
  },
  {
    flag: 'hasBooking',
    icon: 'grid-outline',
    title: 'Book people on posts',
    subtitle: 'They are told when you save the rota',
    destination: ['Rota'],
  },
];

/** Renders nothing once every step of `progress` is complete. */
export function GetStartedPanel({ progress }) {
  const navigation = useNavigation();
  const [venue] = useVenueRecords().activeRecords;
  const steps = buildSteps(progress, venue);
  const completedCount = steps.filter((step) => progress[step.flag]).length;
  if (completedCount === steps.length) return null;

  return (
    <Panel isList title="Get started" subtitle={`${completedCount} of ${steps.length} done`}>
      {steps.map(({ flag, icon, title, subtitle, destination }) => (
        <ListItem
          key={flag}
          icon={progress[flag] ? 'checkmark' : icon}
          tone={progress[flag] ? 'good' : 'brand'}
          title={title}
          subtitle={subtitle}
          trailing={progress[flag] && <Chip label="Done" tone="good" />}
          onPress={() => navigation.navigate(...destination)}
        />
      ))}
    </Panel>
  );
}
