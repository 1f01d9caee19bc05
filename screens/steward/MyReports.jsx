import { StyleSheet } from 'react-native';
import { EmptyMessage, Page, QueryBoundary, VirtualList } from '../../components/common';
import { OwnConcernPanel } from '../../components/Concern';
import { GAP } from '../../constants/tokens';
import { useMyReports } from '../../hooks/steward/useMyReports';

export function MyReports({ navigation }) {
  const { query, concerns } = useMyReports();
  const openForm = () => navigation.popTo('Tabs', { screen: 'ReportConcern' });
  const openConcern = ({ id, eventId }) =>
    navigation.navigate('ConcernDetail', { eventId, concernId: id });

  return (
    <Page title="My Reports" scrolls={false}>
      <QueryBoundary query={query}>
        {() => (
          <VirtualList
            data={concerns}
            renderItem={({ item }) => (
              <OwnConcernPanel
                concern={item}
                onPress={() => openConcern(item)}
                style={styles.panel}
              />
            )}
            empty={
              <EmptyMessage
                icon="flag-outline"
                title="No recent reports"
                message="What you report appears here for 30 days, with control’s answer."
                action={{ label: 'Report a concern', onPress: openForm }}
              />
            }
          />
        )}
      </QueryBoundary>
    </Page>
  );
}

const styles = StyleSheet.create({ panel: { marginBottom: GAP.md } });
