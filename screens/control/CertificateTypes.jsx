import { useState } from 'react';
import { CertificateTypeSheet } from '../../components/CertificateTypes';
import { Button, Chip, Page } from '../../components/common';
import { RecordList } from '../../components/Setup';
import { ENTITY_TYPES } from '../../constants/entityTypes';
import { useCertificateTypeRecords } from '../../hooks/control/useSetupRecords';
import { formatCount, joinParts } from '../../utils/text';

const NEW_TYPE = { name: '', validityMonths: '', requiredForRole: false, allowOverride: false };

const describeType = ({ validityMonths, allowOverride }) =>
  joinParts(
    validityMonths ? `Valid for ${formatCount(validityMonths, 'month')}` : 'Never expires',
    allowOverride && 'Expiry can be changed',
  );

export function CertificateTypes() {
  const types = useCertificateTypeRecords();
  const [editedType, setEditedType] = useState(null);
  return (
    <Page
      title="Certificate types"
      isFullWidth
      scrolls={false}
      actions={<Button label="Add type" size="small" onPress={() => setEditedType(NEW_TYPE)} />}
    >
      <RecordList
        list={types}
        entityType={ENTITY_TYPES.certificateType}
        icon="ribbon-outline"
        emptyTitle="No certificate types yet"
        emptyMessage="Add the licences and training that your stewards hold."
        describeRecord={describeType}
        renderTrailing={(type) => type.requiredForRole && <Chip label="Required" tone="brand" />}
        onOpen={setEditedType}
      />
      {editedType && <CertificateTypeSheet type={editedType} onClose={() => setEditedType(null)} />}
    </Page>
  );
}
