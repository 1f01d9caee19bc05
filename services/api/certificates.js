export const myCertificatesQuery = { name: 'myCertificates', getPath: () => '/me/certificates' };

export const certificateActions = {};
