import { formatDateTime, formatDateWithYear, formatTimeRelativeTo } from '../../rules/time';
import { joinParts } from '../../utils/text';
import { ListItem, Notice, Panel } from '../common';
import { BoardRowSheet } from '../LiveBoard';
import { LicenceChip } from '../Status';

const describeCertificate = ({ certificateId, number, expiresOn, checked }) =>
  joinParts(
    number && `No. ${number}`,
    expiresOn && `Expiry ${formatDateWithYear(expiresOn)}`,
    certificateId && (checked ? 'Checked by control' : 'Not checked by control'),
  );

export function PastRowSheet({ row, at, onClose }) {
  const correctionNote = row.wasCorrectedLater
    ? ' An entry that was later corrected is left out; it is in the log.'
    : '';
  return (
    <BoardRowSheet row={row} now={at} onClose={onClose}>
      <Panel isList>
        <ListItem
          title={
            row.briefedAt ? `Briefed ${formatTimeRelativeTo(row.briefedAt, at)}` : 'Not briefed'
          }
        />
        {row.licences.map((licence) => (
          <ListItem
            key={licence.typeId}
            title={licence.typeName}
            subtitle={describeCertificate(licence)}
            trailing={<LicenceChip state={licence.state} />}
          />
        ))}
      </Panel>
      <Notice icon="time" message={`As things stood on ${formatDateTime(at)}.${correctionNote}`} />
    </BoardRowSheet>
  );
}
