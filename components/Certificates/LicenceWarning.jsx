import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { Button, Notice } from '../common';

/** A Notice with a button that adds a certificate of `typeId`. */
export function LicenceWarning({ typeId, ...noticeProps }) {
  const navigation = useNavigation();
  return (
    <Notice {...noticeProps}>
      <Button
        label="Add certificate"
        size="small"
        onPress={() => navigation.navigate('AddCertificate', { typeId })}
        style={styles.button}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginTop: GAP.xs } });
