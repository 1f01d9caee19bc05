import { useNavigation } from '@react-navigation/native';
import { DocumentPanel } from '../Setup';

export function BriefingPanel({ event }) {
  const navigation = useNavigation();
  return (
    <DocumentPanel
      fileKind="briefing"
      record={event}
      title="Briefing PDF"
      subtitle={
        event.briefingFileId
          ? 'Uploaded. Phones store it, to open without a signal.'
          : 'None yet. A PDF of up to 25 MB.'
      }
      onOpen={() => navigation.navigate('BriefingDocument', { fileId: event.briefingFileId })}
    />
  );
}
