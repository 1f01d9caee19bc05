export const up = (db) =>
  db.raw(`
    alter table users add "invitedAt" timestamptz, add "firstSignInAt" timestamptz;

    create table passkeys (
      id uuid primary key,
      "userId" uuid not null references users,
      name text not null,
      "credentialId" text not null unique,
      "publicKey" bytea not null,
      counter bigint not null,
      "createdAt" timestamptz not null,
      "lastUsedAt" timestamptz
    );
    create index on passkeys ("userId");

    -- "userId" is set for a registration and null for a sign-in.
    create table passkey_challenges (
      id uuid primary key,
      "userId" uuid references users,
      challenge text not null,
      "expiresAt" timestamptz not null
    );
    create index on passkey_challenges ("expiresAt");

    -- "token" is not hashed, so that its owner can see the address again on another device.
    create table calendar_feeds (
      "userId" uuid primary key references users,
      token text not null unique
    );
  `);

export const down = (db) =>
  db.raw(`
    drop table calendar_feeds, passkey_challenges, passkeys;
    alter table users drop "invitedAt", drop "firstSignInAt";
  `);
