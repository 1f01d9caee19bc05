import { useNavigation } from '@react-navigation/native';
import { Button, Notice, Row } from '../common';

/** `warning` is the result of findLicenceWarning. */
export function LicenceWarning({ warning: { typeId, ...noticeProps } }) {
  const navigation = useNavigation();
  return (
    <Notice {...noticeProps}>
      <Row>
        <Button
          label="Add certificate"
          size="small"
          onPress={() => navigation.navigate('AddCertificate', { typeId })}
        />
      </Row>
    </Notice>
  );
}
