/** `params` is `{ clientId, dryRun, invite, certificateTypeId }`. Resolves to the import report. */
export async function postStaffFile(sendRequest, bytes, params) {
  const request = { method: 'POST', path: '/users/import', params, body: bytes };
  return (await sendRequest(request)).body;
}

export async function fetchImportTemplate(sendRequest) {
  return (await sendRequest({ path: '/users/import/template.csv', isBinary: true })).body;
}
