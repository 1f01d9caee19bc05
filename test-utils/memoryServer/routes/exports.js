const UNKNOWN_DIGEST_CHECK = { export: null, seal: null, record: null };

export const createState = () => ({
  evidenceSummary: {
    entryCount: 0,
    preCheckCount: 0,
    concernCount: 0,
    latestSeal: null,
    recentExports: [],
  },
  exportText: '',
  checksByDigest: {},
  hoursByRange: {},
});

const getExportBody = ({ state }) => Uint8Array.from(Buffer.from(state.exportText)).buffer;

export const handlers = {
  'GET /events/:id/evidence': ({ state }) => state.evidenceSummary,
  'GET /events/:id/evidence.csv': getExportBody,
  'GET /events/:id/report.pdf': getExportBody,
  'GET /hours': ({ state, query }) => ({
    items: state.hoursByRange[`${query.from} ${query.to}`] ?? [],
  }),
  'GET /hours.csv': getExportBody,
  'GET /exports/check': ({ state, query }) =>
    state.checksByDigest[query.sha256] ?? UNKNOWN_DIGEST_CHECK,
};
