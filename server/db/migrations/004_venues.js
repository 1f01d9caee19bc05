export const up = (db) =>
  db.raw(`
    create table checklist_templates (
      id uuid primary key,
      "orgId" uuid not null references organisations,
      name text not null,
      items jsonb not null,
      archived boolean not null default false
    );
    create index on checklist_templates ("orgId");

    create table venues (
      id uuid primary key,
      "orgId" uuid not null references organisations,
      name text not null,
      archived boolean not null default false
    );
    create index on venues ("orgId");

    create table floors (
      id uuid primary key,
      "orgId" uuid not null references organisations,
      "venueId" uuid not null references venues,
      label text not null,
      "planFileId" uuid references files,
      "widthPx" integer not null,
      "heightPx" integer not null,
      archived boolean not null default false,
      "createdAt" timestamptz not null default now()
    );
    create index on floors ("orgId");

    create table zones (
      id uuid primary key,
      "orgId" uuid not null references organisations,
      "floorId" uuid not null references floors,
      name text not null,
      capacity integer not null check (capacity >= 0),
      archived boolean not null default false
    );
    create index on zones ("orgId");

    create table posts (
      id uuid primary key,
      "orgId" uuid not null references organisations,
      "zoneId" uuid not null references zones,
      name text not null,
      x double precision not null check (x between 0 and 1),
      y double precision not null check (y between 0 and 1),
      "checklistTemplateId" uuid references checklist_templates,
      "requiredTypeIds" uuid[] not null default '{}',
      critical boolean not null default false,
      archived boolean not null default false
    );
    create index on posts ("orgId");

    -- Each post joined to its zone and floor.
    create view post_locations as
    select p."orgId", f."venueId", p.id as "postId", p.name as "postName", p.x, p.y, p.critical,
      p."requiredTypeIds", p."checklistTemplateId", z.id as "zoneId", z.name as "zoneName",
      f.id as "floorId", f.label as "floorLabel", f."planFileId",
      p.archived or z.archived or f.archived as archived
    from posts p
    join zones z on z.id = p."zoneId"
    join floors f on f.id = z."floorId";
  `);

export const down = (db) =>
  db.raw('drop table posts, zones, floors, venues, checklist_templates cascade');
