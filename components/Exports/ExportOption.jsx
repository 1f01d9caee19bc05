import { StyleSheet } from 'react-native';
import { Column, Heading, IconWell, Panel, Row } from '../common';
import { ExportButton } from './ExportButton';

export function ExportOption({ icon, title, description, buttonLabel, download }) {
  return (
    <Panel style={styles.stretched}>
      <Row align="flex-start" style={styles.stretched}>
        <IconWell icon={icon} />
        <Column flex={1}>
          <Heading title={title} subtitle={description} />
        </Column>
      </Row>
      <ExportButton label={buttonLabel} download={download} />
    </Panel>
  );
}

const styles = StyleSheet.create({ stretched: { flexGrow: 1 } });
