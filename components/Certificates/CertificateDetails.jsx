import { StyleSheet } from 'react-native';
import { formatDateWithYear } from '../../rules/time';
import { describeReview, getCertificateState, getStateChip } from '../../utils/certificates';
import { Chip, Column, Notice, Row, StyledText } from '../common';
import { StoredPhoto } from '../Photo';

const formatExpiryDate = (date) => (date ? formatDateWithYear(date) : 'Doesn’t expire');

function LabelledValue({ label, value }) {
  return (
    <Row gap="xs" justify="space-between" wraps>
      <StyledText color="second">{label}</StyledText>
      <StyledText variant="bodyStrong" selectable>
        {value}
      </StyledText>
    </Row>
  );
}

export function CertificateDetails({ certificate, today }) {
  const { imageFileId, number, issuedOn, expiresOn, computedExpiresOn } = certificate;
  const state = getCertificateState(certificate, today);
  return (
    <Column>
      <Row gap="sm" wraps>
        <Chip {...getStateChip(state)} />
        <StyledText variant="support" color="second">
          {describeReview(certificate)}
        </StyledText>
      </Row>
      {state === 'rejected' && <Notice tone="danger" message={certificate.reviewNote} />}
      {imageFileId ? (
        <StoredPhoto
          fileId={imageFileId}
          label="Photo of the document"
          contentFit="contain"
          style={styles.photo}
        />
      ) : (
        <Notice tone="neutral" icon="image-outline" message="No photo of the document" />
      )}
      <LabelledValue label="Number" value={number || 'Not given'} />
      <LabelledValue label="Issued" value={formatDateWithYear(issuedOn)} />
      <LabelledValue label="Expiry" value={formatExpiryDate(expiresOn)} />
      {expiresOn !== computedExpiresOn && (
        <LabelledValue label="Expiry by issue date" value={formatExpiryDate(computedExpiresOn)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ photo: { height: 'auto', aspectRatio: 1.6 } });
