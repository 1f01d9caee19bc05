export const certificateTypesQuery = {
  name: 'certificateTypes',
  getPath: () => '/certificate-types',
};

export const certificateTypeActions = {};
