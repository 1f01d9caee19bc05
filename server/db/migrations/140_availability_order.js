export const up = (db) =>
  db.raw('alter table availability add "deviceId" uuid, add "sequenceNumber" bigint');

export const down = (db) =>
  db.raw('alter table availability drop "deviceId", drop "sequenceNumber"');
