-- Up Migration

CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

-- Filled by database/loaders/foods.js. id is the USDA number, and nutrients are per 100 g.
CREATE TABLE foods (
    id text PRIMARY KEY,
    name text NOT NULL,
    description text NOT NULL,
    kcal double precision NOT NULL,
    protein_g double precision NOT NULL,
    carbs_g double precision NOT NULL,
    fat_g double precision NOT NULL,
    portions jsonb NOT NULL,
    words text[] NOT NULL,
    head_words text[] NOT NULL,
    aliases text[] NOT NULL,
    base_score real NOT NULL,
    search_vector tsvector GENERATED ALWAYS AS (array_to_tsvector(words)) STORED
);
CREATE INDEX ON foods USING gin (search_vector) WITH (fastupdate = off);

-- The vocabulary of foods.words, for spelling correction.
CREATE TABLE food_words (
    word text COLLATE "C" PRIMARY KEY,
    food_count integer NOT NULL
);

-- One row, which identifies the loaded content.
CREATE TABLE food_versions (
    version text PRIMARY KEY
);
