export const up = (db) =>
  db.raw(`
    -- A post's post_locations row as it stood until the post, its zone or its floor was edited.
    create table post_location_versions (
      "postId" uuid not null references posts,
      "supersededAt" timestamptz not null,
      "versionNumber" bigint generated always as identity,
      location jsonb not null,
      primary key ("postId", "supersededAt", "versionNumber")
    );

    -- An organisation's list of certificate types as it stood until one was added or edited.
    create table certificate_type_versions (
      "orgId" uuid not null references organisations,
      "supersededAt" timestamptz not null,
      "versionNumber" bigint generated always as identity,
      types jsonb not null,
      primary key ("orgId", "supersededAt", "versionNumber")
    );
  `);

export const down = (db) => db.raw('drop table post_location_versions, certificate_type_versions');
