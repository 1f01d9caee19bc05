import { useState } from 'react';
import { mergeById } from '../../rules/collections';
import { certificateReviewSchema } from '../../rules/schemas/certificates';
import { userCertificatesQuery, userPastCertificatesQuery } from '../../services/api/certificates';
import { useAsyncTask } from '../common/useAsyncTask';
import { useSchemaForm } from '../common/useSchemaForm';
import { useLazyPastRecords } from '../data/usePastRecords';
import { useServerQuery } from '../data/useServerQuery';
import { useSubmitAction } from '../data/useSubmitAction';

/** The certificates behind one `row` of the licence list, and the actions that review them. */
export function useCertificateReview({ holder, typeId, typeName }, onReviewed) {
  const submitAction = useSubmitAction();
  const args = { userId: holder.id, typeId };
  const query = useServerQuery(userCertificatesQuery, args);
  const past = useLazyPastRecords(userPastCertificatesQuery, args, query.data?.pastCount);
  const [rejectingId, setRejectingId] = useState(null);

  async function submitReview(id, { review, note }) {
    const summary = { title: `${typeName} ${review}: ${holder.name}`, detail: note };
    const options = { summary, successMessage: `Certificate ${review}` };
    await submitAction('reviewCertificate', { id, review, note }, options);
    onReviewed();
  }

  const check = useAsyncTask((id) => submitReview(id, { review: 'checked' }));
  const rejectionForm = useSchemaForm({
    schema: certificateReviewSchema,
    initialValues: { review: 'rejected', note: '' },
    onSubmit: (values) => submitReview(rejectingId, values),
  });

  function cancelRejection() {
    setRejectingId(null);
    rejectionForm.resetForm();
  }

  return {
    query,
    past,
    certificates: mergeById(query.data?.items ?? [], past.records).filter(
      (certificate) => certificate.typeId === typeId,
    ),
    check,
    isRejecting: rejectingId !== null,
    rejectionForm,
    startRejection: setRejectingId,
    cancelRejection,
  };
}
