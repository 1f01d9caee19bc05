import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { computeExpiry } from '../../rules/licences';
import { createCertificateFormSchema } from '../../rules/schemas/certificates';
import { formatDateWithYear, getLondonDate, isValidDate } from '../../rules/time';
import { certificateTypesQuery } from '../../services/api/certificateTypes';
import { usersQuery } from '../../services/api/users';
import { joinParts } from '../../utils/text';
import { describeUserRole } from '../../utils/users';
import { useNow } from '../common/useNow';
import { useSchemaForm } from '../common/useSchemaForm';
import { useEnqueueUpload } from '../data/useEnqueueUpload';
import { useServerQuery } from '../data/useServerQuery';
import { useSubmitAction } from '../data/useSubmitAction';

/** The expiry that `values` would be saved with. Undefined until they are complete enough. */
function previewExpiry({ issuedOn, expiresOn, isExpiryOverridden }, type) {
  if (!type || !isValidDate(issuedOn)) return undefined;
  return isExpiryOverridden && isValidDate(expiresOn) ? expiresOn : computeExpiry(issuedOn, type);
}

/** `userId` and `typeId` are initial values. A camera failure lifts `requiresPhoto`. */
export function useCertificateForm({ userId = null, typeId = null, requiresPhoto }) {
  const navigation = useNavigation();
  const submitAction = useSubmitAction();
  const enqueueUpload = useEnqueueUpload();
  const today = getLondonDate(useNow(60_000));
  const query = useServerQuery(certificateTypesQuery);
  const types = (query.data?.items ?? []).filter((type) => !type.archived);
  const findType = (values) => types.find((type) => type.id === values.typeId);
  const [isCameraUnavailable, setIsCameraUnavailable] = useState(false);
  const isPhotoRequired = requiresPhoto && !isCameraUnavailable;

  async function saveCertificate({ isExpiryOverridden, ...values }) {
    const type = findType(values);
    const summary = {
      title: `Certificate: ${type.name}`,
      detail: joinParts(values.number, `Issued ${formatDateWithYear(values.issuedOn)}`),
    };
    const payload = { ...values, computedExpiresOn: computeExpiry(values.issuedOn, type) };
    await enqueueUpload(values.imageFileId, { summary: { title: `Photo of ${type.name}` } });
    await submitAction('addCertificate', payload, { summary, successMessage: 'Certificate added' });
    navigation.goBack();
  }

  const form = useSchemaForm({
    schema: createCertificateFormSchema({ types, today, isPhotoRequired }),
    initialValues: {
      userId,
      typeId,
      number: '',
      issuedOn: '',
      isExpiryOverridden: false,
      expiresOn: '',
      imageFileId: null,
    },
    draftKey: `certificate.${userId}.${typeId}`,
    onSubmit: saveCertificate,
  });
  const type = findType(form.values);
  const expiresOn = previewExpiry(form.values, type);

  function setExpiryOverridden(isOverridden) {
    form.setValue('isExpiryOverridden', isOverridden);
    form.setValue('expiresOn', isOverridden ? (expiresOn ?? '') : '');
  }

  function selectType(newTypeId) {
    form.setValue('typeId', newTypeId);
    setExpiryOverridden(false);
  }

  return {
    ...form,
    query,
    today,
    types,
    type,
    expiresOn,
    isPhotoRequired,
    selectType,
    setExpiryOverridden,
    markCameraUnavailable: () => setIsCameraUnavailable(true),
  };
}

/** SelectField options for the people whom control can add a certificate for. */
export function useHolderOptions() {
  const users = useServerQuery(usersQuery).data?.items ?? [];
  return users
    .filter((user) => user.active)
    .map((user) => ({ value: user.id, label: user.name, description: describeUserRole(user) }));
}
