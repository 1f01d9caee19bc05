import { StyleSheet } from 'react-native';
import { useCertificateReview } from '../../hooks/control/useCertificateReview';
import { CertificateDetails } from '../Certificates';
import {
  Button,
  EmptyMessage,
  FormSheet,
  LoadingRows,
  Notice,
  Panel,
  PastRecordsFooter,
  QueryBoundary,
  Row,
  Sheet,
  StyledText,
  TextField,
} from '../common';

function ReviewPanel({ certificate, today, review }) {
  const { check, startRejection } = review;
  return (
    <Panel>
      <CertificateDetails certificate={certificate} today={today} />
      {certificate.review !== 'rejected' && (
        <Row gap="sm" wraps>
          <Button
            label="Reject"
            tone="danger"
            style={styles.rejectButton}
            onPress={() => startRejection(certificate.id)}
          />
          {certificate.review === 'unchecked' && (
            <Button
              label="Mark checked"
              icon="checkmark"
              style={styles.checkButton}
              isBusy={check.isRunning}
              onPress={() => check.runTask(certificate.id)}
            />
          )}
        </Row>
      )}
    </Panel>
  );
}

function RejectionSheet({ holder, form, onClose }) {
  return (
    <FormSheet
      title="Reject this certificate?"
      submitLabel="Reject certificate"
      form={form}
      onClose={onClose}
    >
      <StyledText color="second">
        It stops counting, {holder.name} is told why, and each event that relied on it gets a note.
        This can’t be undone.
      </StyledText>
      <TextField label="Reason" multiline {...form.getFieldProps('note')} />
    </FormSheet>
  );
}

/** One person's certificates of one type. `row` is a row of the licence list. */
export function ReviewSheet({ row, today, onAdd, onClose }) {
  const review = useCertificateReview(row, onClose);
  const { holder } = row;
  const checkError = review.check.error;
  const footer = checkError && <Notice tone="danger" message={checkError.message} />;

  function renderCertificates() {
    if (review.certificates.length === 0) {
      return (
        <EmptyMessage
          icon="ribbon-outline"
          title="None on file"
          message={`${holder.name} can add it from their profile, or you can add it here.`}
        />
      );
    }
    return review.certificates.map((certificate) => (
      <ReviewPanel key={certificate.id} certificate={certificate} today={today} review={review} />
    ));
  }

  return (
    <Sheet title={holder.name} subtitle={row.typeName} footer={footer} onClose={onClose}>
      <QueryBoundary query={review.query} placeholder={<LoadingRows rowCount={3} />}>
        {renderCertificates}
      </QueryBoundary>
      <PastRecordsFooter past={review.past} subject="older certificates" />
      <Button label="Add one for them" icon="add" tone="brand" onPress={onAdd} />
      {review.isRejecting && (
        <RejectionSheet
          holder={holder}
          form={review.rejectionForm}
          onClose={review.cancelRejection}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ rejectButton: { flexGrow: 1 }, checkButton: { flexGrow: 4 } });
