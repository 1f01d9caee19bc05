import {
  Button,
  EmptyMessage,
  LoadingRows,
  Page,
  QueryBoundary,
  Row,
} from '../../components/common';
import { LicenceList, ReviewSheet } from '../../components/Licences';
import { useLicences } from '../../hooks/control/useLicences';
import { useIsWide } from '../../hooks/common/useIsWide';

export function Licences({ navigation, route }) {
  const licences = useLicences(route.params?.userId);
  const isWide = useIsWide();
  const { filteredHolder, selectedRow, selectRow } = licences;

  function openForm(params) {
    selectRow(null);
    navigation.navigate('AddStaffCertificate', params);
  }

  function renderList() {
    if (licences.hasRows) return <LicenceList licences={licences} />;
    return (
      <EmptyMessage
        icon="ribbon-outline"
        title="No licences yet"
        message={
          filteredHolder
            ? 'They can add one from their profile, or you can add it here.'
            : 'People appear here when they add a certificate, or when you make a type required.'
        }
      />
    );
  }

  const actions = (
    <>
      <Button
        label={isWide ? 'Certificate types' : 'Types'}
        tone="brand"
        size="small"
        onPress={() => navigation.navigate('CertificateTypes')}
      />
      <Button
        label="Add"
        size="small"
        onPress={() => openForm(filteredHolder && { userId: filteredHolder.id })}
      />
    </>
  );

  return (
    <Page
      title="Licences"
      subtitle={filteredHolder?.name}
      actions={actions}
      isFullWidth
      scrolls={false}
    >
      {filteredHolder && (
        <Row>
          <Button
            label="Show everyone"
            icon="close"
            tone="brand"
            size="small"
            onPress={() => navigation.setParams({ userId: undefined })}
          />
        </Row>
      )}
      <QueryBoundary query={licences.query} placeholder={<LoadingRows headerHeight={76} />}>
        {renderList}
      </QueryBoundary>
      {selectedRow && (
        <ReviewSheet
          row={selectedRow}
          today={licences.today}
          onAdd={() => openForm({ userId: selectedRow.holder.id, typeId: selectedRow.typeId })}
          onClose={() => selectRow(null)}
        />
      )}
    </Page>
  );
}
