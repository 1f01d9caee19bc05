export const up = (db) =>
  db.raw(`
    create table organisations (
      id uuid primary key,
      name text not null,
      "createdAt" timestamptz not null default now()
    );

    create table users (
      id uuid primary key,
      "orgId" uuid not null references organisations,
      name text not null,
      email text not null,
      role text not null check (role in ('steward', 'captain', 'admin')),
      phone text,
      "tabardNumber" text,
      "photoFileId" uuid,
      active boolean not null default true,
      "createdAt" timestamptz not null default now(),
      constraint users_email_unique unique (email, "orgId")
    );
    create index on users ("orgId");

    create table sign_in_codes (
      id uuid primary key,
      email text not null,
      "codeHash" text not null,
      "attemptCount" integer not null default 0,
      "expiresAt" timestamptz not null
    );

    create table sessions (
      id uuid primary key,
      "userId" uuid not null references users,
      "tokenHash" text not null unique,
      "lastUsedAt" timestamptz not null,
      revoked boolean not null default false
    );
    create index on sessions ("userId");

    create table badge_keys (
      id uuid primary key,
      "userId" uuid not null references users,
      "sessionId" uuid not null references sessions on delete cascade,
      "publicKey" text not null
    );
    create index on badge_keys ("userId");
    create index on badge_keys ("sessionId");

    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table idempotency_keys (
      "clientId" uuid primary key,
      "requestHash" text not null,
      "responseBody" text
    );

    create table revisions (
      "orgId" uuid not null,
      topic text not null,
      shard smallint not null,
      "writeCount" bigint not null,
      primary key ("orgId", topic, shard)
    ) with (fillfactor = 70);
  `);

export const down = (db) =>
  db.raw(`drop table revisions, idempotency_keys, rate_limits, badge_keys, sessions, sign_in_codes,
    users, organisations`);
