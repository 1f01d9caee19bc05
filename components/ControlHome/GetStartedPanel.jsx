import { useNavigation } from '@react-navigation/native';
import { useCertificateTypeRecords, useVenueRecords } from '../../hooks/control/useSetupRecords';
import { listVenuePosts } from '../../utils/venues';
import { Chip, ListItem, Panel } from '../common';

// `flag` is a field of `progress`, and `destination` the arguments for `navigate`.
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
    flag: 'hasRequiredLicence',
    isOptional: true,
    icon: 'ribbon-outline',
    title: 'Choose required licences',
    subtitle: 'Only these go in the evidence. Skip this if you need none',
    destination: ['CertificateTypes'],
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

function hasRequiredLicence(types, venues) {
  const postTypeIds = venues.flatMap(listVenuePosts).flatMap((post) => post.requiredTypeIds);
  return types.some((type) => type.requiredForRole || postTypeIds.includes(type.id));
}

function StepList({ serverProgress }) {
  const navigation = useNavigation();
  const venues = useVenueRecords().activeRecords;
  const types = useCertificateTypeRecords().activeRecords;
  const progress = { ...serverProgress, hasRequiredLicence: hasRequiredLicence(types, venues) };
  const steps = buildSteps(progress, venues[0]);
  const completedCount = steps.filter((step) => progress[step.flag]).length;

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

/** `progress` is the response of GET /setup-progress. Renders nothing once only optional steps remain. */
export function GetStartedPanel({ progress }) {
  const isComplete = buildSteps(progress).every((step) => step.isOptional || progress[step.flag]);
  return isComplete ? null : <StepList serverProgress={progress} />;
}
