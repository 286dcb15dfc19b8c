import { sql, type Migration } from 'kysely';

/** Instances read these tables whole, so they need no search indexes. */
export const createMapTables: Migration = {
  async up(database) {
    await sql`
      create table map_import (
        id uuid primary key,
        imported_at timestamptz not null default now()
      );
      create unique index map_import_single_row on map_import ((true));

      create table points (
        id text primary key,
        kind text not null check (kind in ('centre', 'pharmacy', 'container')),
        name text,
        address text,
        lat double precision not null,
        lon double precision not null,
        streams text[] not null,
        opening_hours text
      );

      create table street_segments (
        name text not null,
        length_m double precision not null,
        lat double precision not null,
        lon double precision not null,
        district_id smallint
      );

      create table house_numbers (
        street text not null,
        number text not null,
        lat double precision not null,
        lon double precision not null,
        district_id smallint
      );

      create table places (
        name text not null,
        kind text not null,
        lat double precision not null,
        lon double precision not null,
        district_id smallint
      );

      create table district_boundaries (
        district_id smallint primary key,
        geometry json not null
      );

      create table road_graph_tiles (
        path text primary key,
        data bytea not null
      );
    `.execute(database);
  },
};
