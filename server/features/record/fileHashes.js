import { prepareStatement } from '../../db/statements.js';

const selectNamedFileIds = prepareStatement(`
  select distinct file.id
  from entries, lateral (
    values (detail ->> 'fileId'),
      (detail #>> '{location,planFileId}'), (detail #>> '{before,location,planFileId}'),
      (detail #>> '{concern,planFileId}'), (detail #>> '{concern,photoFileId}')
    union all
    select result ->> 'photoFileId' from jsonb_array_elements(detail -> 'results') result) file (id)
  where "eventId" = :eventId and number <= :lastEntryNumber and file.id is not null`);

// "uploadHash" is no substitute: it hashes the upload before processing, and could be rewritten.
const selectFileHash = prepareStatement(
  `select encode(sha256(bytes), 'hex') as sha256 from files where id = :id`,
);

/** The ids of the photos, plans and briefing PDFs that the entries within `boundary` name. */
export async function listNamedFileIds(db, boundary) {
  const files = await selectNamedFileIds(db, boundary);
  return files.map((file) => file.id);
}

/** Returns a Map from each of `fileIds` to the SHA-256 of its stored bytes, or null if it has none. */
export async function computeFileHashes(db, fileIds) {
  const hashes = new Map();
  for (const id of new Set(fileIds)) {
    const [file] = await selectFileHash(db, { id });
    hashes.set(id, file?.sha256 ?? null);
  }
  return hashes;
}
