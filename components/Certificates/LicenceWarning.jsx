import { useNavigation } from '@react-navigation/native';
import { Notice } from '../common';

/** A Notice with a button that adds a certificate of `typeId`. */
export function LicenceWarning({ typeId, ...noticeProps }) {
  const navigation = useNavigation();
  const openForm = () => navigation.navigate('AddCertificate', { typeId });
  return <Notice {...noticeProps} action={{ label: 'Add certificate', onPress: openForm }} />;
}
