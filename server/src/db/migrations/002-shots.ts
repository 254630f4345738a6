const POWERS_OF_FOUR = Array.from({ length: 20 }, (_, power) => 4 ** power).join();

export const shots = `
CREATE TABLE media_assets (
  id text COLLATE "C" PRIMARY KEY,
  owner_id text COLLATE "C" NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL DEFAULT 'shot' CHECK (purpose IN ('shot', 'avatar')),
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'uploaded', 'ready', 'rejected')),
  kind text NOT NULL CHECK (kind IN ('image', 'gif', 'video')),
  mime text NOT NULL,
  size_bytes integer NOT NULL,
  width integer,
  height integer,
  duration_sec double precision,
  color text,
  backdrop text CHECK (backdrop IN ('light', 'dark')),
  thumb_key text,
  full_key text,
  light_key text,
  original_key text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX media_assets_by_owner ON media_assets (owner_id);
CREATE INDEX media_assets_unfinished ON media_assets (created_at) WHERE state <> 'ready';

ALTER TABLE users ADD FOREIGN KEY (avatar_media_id) REFERENCES media_assets ON DELETE SET NULL;

CREATE TABLE shots (
  id text COLLATE "C" PRIMARY KEY,
  owner_id text COLLATE "C" NOT NULL REFERENCES users ON DELETE CASCADE,
  media_id text COLLATE "C" NOT NULL UNIQUE REFERENCES media_assets DEFERRABLE INITIALLY DEFERRED,
  status text NOT NULL DEFAULT 'processing'
    CHECK (status IN ('processing', 'published', 'failed', 'deleted')),
  category text NOT NULL CHECK (category IN (
    'animation', 'branding', 'illustration', 'mobile', 'print', 'product_design', 'typography', 'web_design'
  )),
  published_at timestamptz(3),
  -- 0 unless its owner features it. The highest comes first on their profile.
  prominence smallint NOT NULL DEFAULT 0 CHECK (prominence BETWEEN 0 AND 6),
  likes_count integer NOT NULL DEFAULT 0,
  views_count integer NOT NULL DEFAULT 0,
  buckets_count integer NOT NULL DEFAULT 0,
  savers_count integer NOT NULL DEFAULT 0,
  -- How many base-4 digits 20 times the score's numerator has. Unlike the counts it rarely
  -- changes, so it can be indexed and a like still touches no index.
  tier smallint NOT NULL GENERATED ALWAYS AS (
    width_bucket(
      20::bigint * likes_count + 60::bigint * savers_count + views_count,
      '{${POWERS_OF_FOUR}}'::bigint[]
    )
  ) STORED,
  title text NOT NULL CHECK (title <> ''),
  alt_text text NOT NULL DEFAULT '',
  description text NOT NULL DEFAULT '',
  tags text[] NOT NULL DEFAULT '{}' CHECK (cardinality(tags) <= 12),
  failure_reason text,
  search_vector tsvector NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (status <> 'published' OR published_at IS NOT NULL)
) WITH (fillfactor = 90);

CREATE INDEX shots_by_owner ON shots (owner_id, status, published_at, id);
CREATE INDEX shots_recent ON shots (published_at, id) INCLUDE (owner_id)
  WHERE status = 'published';
CREATE INDEX shots_recent_by_category ON shots (category, published_at, id)
  WHERE status = 'published';
CREATE INDEX shots_by_tier ON shots (tier, published_at) INCLUDE (owner_id)
  WHERE status = 'published';
CREATE INDEX shots_by_category_and_tier ON shots (category, tier, published_at) INCLUDE (owner_id)
  WHERE status = 'published';
CREATE INDEX shots_portfolio ON shots (owner_id, prominence, published_at, id)
  WHERE status = 'published';
CREATE INDEX shots_portfolio_by_category ON shots (owner_id, category, prominence, published_at, id)
  WHERE status = 'published';
CREATE INDEX shots_processing ON shots (created_at)
  WHERE status = 'processing';
CREATE INDEX shots_by_words ON shots USING gin (search_vector) WITH (fastupdate = off)
  WHERE status = 'published';

-- Popular's order at one moment, kept while readers may still be paging through it.
CREATE TABLE rankings (
  filter text COLLATE "C",
  ranked_at timestamptz(3),
  used_at timestamptz(3) NOT NULL,
  shot_ids text[] NOT NULL,
  PRIMARY KEY (filter, ranked_at)
);
`;
