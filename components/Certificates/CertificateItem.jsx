import { formatDateWithYear } from '../../rules/time';
import { formatExpiry, getCertificateState, getStateChip } from '../../utils/certificates';
import { joinParts } from '../../utils/text';
import { Chip, ListItem, StyledText } from '../common';

export function CertificateItem({ certificate, today, onPress }) {
  const { typeName, number, issuedOn, expiresOn, isPending } = certificate;
  const chip = getStateChip(getCertificateState(certificate, today));
  return (
    <ListItem
      icon="ribbon-outline"
      tone={chip.tone}
      title={typeName}
      subtitle={joinParts(number, isPending && 'Not sent yet')}
      trailing={<Chip {...chip} />}
      onPress={onPress}
    >
      <StyledText variant="support" color="second">
        Issued {formatDateWithYear(issuedOn)}
      </StyledText>
      <StyledText variant="support">{formatExpiry(expiresOn, today)}</StyledText>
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
      trailing={<Chip {...getStateChip('missing')} />}
      onPress={onPress}
    />
  );
}
