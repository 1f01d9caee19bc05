import { prepareStatement } from '../../db/statements.js';
import { buildWorksEventSql } from '../events/access.js';

export const selectReadableFile = prepareStatement(`
  select f."contentType", octet_length(f.bytes) as "byteCount"
  from files f
  where f.id = :id and f."orgId" = :orgId and (:role = 'admin' or f."ownerId" = :userId or exists (
    select from file_attachments fa
    where fa."fileId" = f.id and case fa.purpose
      when 'plan' then true
      when 'briefing' then ${buildWorksEventSql('fa."subjectId"')}
      when 'concern' then :role = 'captain' and ${buildWorksEventSql('fa."subjectId"')}
      when 'certificate' then fa."subjectId" = :userId
      when 'portrait' then fa."subjectId" = :userId or (:role = 'captain' and exists (
        select from assignments a join teams t on t.id = a."teamId"
        where a."userId" = fa."subjectId" and t."captainId" = :userId))
    end))`);

export const selectFileChunk = prepareStatement(
  'select substr(bytes, :offset + 1, :length) as chunk from files where id = :id',
);
