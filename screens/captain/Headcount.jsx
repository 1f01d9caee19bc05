import {
  EmptyMessage,
  FormSubmit,
  LoadingRows,
  Page,
  Panel,
  QueryBoundary,
  SelectField,
} from '../../components/common';
import { CountDisplay, EarlierCounts, Keypad } from '../../components/Headcount';
import { useHeadcount } from '../../hooks/captain/useHeadcount';
import { isOverCapacity } from '../../rules/headcounts';
import { formatCapacity, formatExcess } from '../../utils/headcounts';
import { joinParts } from '../../utils/text';

const toZoneOption = (zone) => ({
  value: zone.id,
  label: zone.name,
  description: joinParts(
    zone.floorLabel,
    formatCapacity(zone),
    isOverCapacity(zone) && formatExcess(zone.occupancy),
  ),
});

function getBlockedLabel({ zone, canSave }) {
  if (canSave) return null;
  return zone ? 'Enter a count to save' : 'Choose a zone to save';
}

export function Headcount({ route }) {
  const headcount = useHeadcount(route.params);
  const { zones, zone, form } = headcount;

  function renderContent() {
    if (zones.length === 0) {
      return (
        <EmptyMessage
          icon="calculator-outline"
          title="No zones to count"
          message="They appear here once you lead a team at this event and control has set up its venue."
        />
      );
    }
    return (
      <>
        <Panel>
          <SelectField
            label="Zone"
            options={zones.map(toZoneOption)}
            value={zone?.id}
            onChange={headcount.selectZone}
          />
          <CountDisplay headcount={headcount} />
          <Keypad
            onDigit={headcount.appendDigit}
            onDelete={headcount.deleteDigit}
            onClear={() => headcount.setCountText('')}
          />
        </Panel>
        {zone?.latest && <EarlierCounts zone={zone} now={headcount.now} />}
      </>
    );
  }

  const footer = zones.length > 0 && (
    <FormSubmit form={form} label="Save headcount" blockedLabel={getBlockedLabel(headcount)} />
  );

  return (
    <Page title="Headcount" subtitle={headcount.eventLabel} footer={footer}>
      <QueryBoundary
        query={headcount.query}
        placeholder={<LoadingRows headerHeight={420} rowCount={1} />}
      >
        {renderContent}
      </QueryBoundary>
    </Page>
  );
}
