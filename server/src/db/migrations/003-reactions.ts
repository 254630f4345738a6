export const reactions = `
CREATE TABLE likes (
  user_id text COLLATE "C" REFERENCES users ON DELETE CASCADE,
  shot_id text COLLATE "C" REFERENCES shots ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, shot_id)
);

CREATE INDEX likes_by_shot ON likes (shot_id);

-- The viewer is a keyed hash that changes daily, so these rows name nobody.
CREATE TABLE views (
  shot_id text COLLATE "C" REFERENCES shots ON DELETE CASCADE,
  day date,
  viewer text COLLATE "C",
  PRIMARY KEY (shot_id, day, viewer)
);

CREATE TABLE buckets (
  id text COLLATE "C" PRIMARY KEY,
  owner_id text COLLATE "C" NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (name <> ''),
  description text NOT NULL DEFAULT '',
  shots_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX buckets_by_owner ON buckets (owner_id, created_at, id);

CREATE TABLE bucket_items (
  bucket_id text COLLATE "C" REFERENCES buckets ON DELETE CASCADE,
  shot_id text COLLATE "C" REFERENCES shots ON DELETE CASCADE,
  added_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (shot_id, bucket_id)
);

CREATE INDEX bucket_items_by_bucket ON bucket_items (bucket_id, added_at, shot_id);
`;
