import { useNavigation } from '@react-navigation/native';
import { Chip, ListItem, Panel } from '../common';

const VENUES_DESTINATION = ['Events', { section: 'venues' }];

// `flag` is a field of GET /setup-progress, and `destination` the arguments for `navigate`.
const STEPS = [
  {
    flag: 'hasVenue',
    icon: 'business-outline',
    title: 'Add your venue',
    subtitle: 'With a plan of each floor',
    destination: VENUES_DESTINATION,
  },
  {
    flag: 'hasPost',
    icon: 'location-outline',
    title: 'Place the posts',
    subtitle: 'A starter checklist and three certificate types are ready to use',
    destination: VENUES_DESTINATION,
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
    destination: ['Events'],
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
  const completedCount = STEPS.filter((step) => progress[step.flag]).length;
  if (completedCount === STEPS.length) return null;

  return (
    <Panel isList title="Get started" subtitle={`${completedCount} of ${STEPS.length} done`}>
      {STEPS.map(({ flag, icon, title, subtitle, destination }) => (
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
