import { formatDateWithYear } from '../../rules/time';
import { formatExpiry, getCertificateState, getStateChip } from '../../utils/certificates';
import { joinParts } from '../../utils/text';
import { Chip, ListItem, Row, StyledText } from '../common';

export function CertificateItem({ certificate, today, onPress }) {
  const { typeName, number, issuedOn, expiresOn, isPending } = certificate;
  const chip = getStateChip(getCertificateState(certificate, today));
  return (
    <ListItem
      icon="ribbon-outline"
      tone={chip.tone}
      title={typeName}
      subtitle={joinParts(number, isPending && 'Not sent yet')}
      onPress={onPress}
    >
      <StyledText variant="support" color="second">
        Issued {formatDateWithYear(issuedOn)}
      </StyledText>
      <Row gap="sm" wraps>
        <Chip {...chip} />
        <StyledText variant="support">{formatExpiry(expiresOn, today)}</StyledText>
      </Row>
    </ListItem>
  );
}

export function MissingCertificateItem({ type, onPress }) {
  return (
    <ListItem
      icon="add"
      tone="danger"
      title={type.name}
      subtitle="Needed for your shifts. Tap to add it."
      onPress={onPress}
    >
      <Row>
        <Chip {...getStateChip('missing')} />
      </Row>
    </ListItem>
  );
}
