import { useLinkTo } from '@react-navigation/native';
import { showErrorToast } from '../../utils/toast';
import { useSubmitAction } from '../data/useSubmitAction';

/** Returns `openAlert(alert)`, which marks it read and opens the screen at its `path`. */
export function useOpenAlert() {
  const linkTo = useLinkTo();
  const submitAction = useSubmitAction();

  return function openAlert({ id, path, isRead }) {
    if (!isRead) submitAction('markAlertsRead', { alertIds: [id] }).catch(showErrorToast);
    linkTo(path);
  };
}
