// Text lengths count what a person sees as characters, which only the contract can do.
export const people = `
CREATE TABLE users (
  id text COLLATE "C" PRIMARY KEY,
  email text NOT NULL,
  username text UNIQUE CHECK (username ~ '^[a-z0-9_]{3,20}$'),
  standing text NOT NULL DEFAULT 'active' CHECK (standing IN ('active', 'suspended', 'deleted')),
  display_name text NOT NULL DEFAULT '',
  headline text NOT NULL DEFAULT '',
  bio text NOT NULL DEFAULT '',
  location text NOT NULL DEFAULT '',
  about text NOT NULL DEFAULT '',
  specialties text[] NOT NULL DEFAULT '{}' CHECK (cardinality(specialties) <= 5),
  links text[] NOT NULL DEFAULT '{}' CHECK (cardinality(links) <= 4),
  avatar_media_id text COLLATE "C",
  avatar_key text,
  available_for_hire boolean NOT NULL DEFAULT false,
  work_types text[] NOT NULL DEFAULT '{}' CHECK (work_types <@ '{freelance,full_time}'),
  is_remote boolean NOT NULL DEFAULT false,
  available_from text,
  availability_confirmed_at timestamptz(3),
  accepts_enquiries boolean NOT NULL DEFAULT true,
  has_dismissed_next_steps boolean NOT NULL DEFAULT false,
  followers_count integer NOT NULL DEFAULT 0,
  following_count integer NOT NULL DEFAULT 0,
  shots_count integer NOT NULL DEFAULT 0,
  buckets_count integer NOT NULL DEFAULT 0,
  search_vector tsvector NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL DEFAULT now()
) WITH (fillfactor = 80);

-- A deleted account frees its address at once, before its rows are gone.
CREATE UNIQUE INDEX users_by_email ON users (email) WHERE standing <> 'deleted';
CREATE INDEX users_hidden ON users (id) WHERE standing <> 'active';
CREATE INDEX users_by_avatar ON users (avatar_media_id) WHERE avatar_media_id IS NOT NULL;
CREATE INDEX users_by_words ON users USING gin (search_vector) WITH (fastupdate = off);
CREATE INDEX designers_by_words ON users USING gin (search_vector) WITH (fastupdate = off)
  WHERE shots_count > 0;

CREATE TABLE follows (
  follower_id text COLLATE "C" REFERENCES users ON DELETE CASCADE,
  followee_id text COLLATE "C" REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);

CREATE INDEX follows_by_follower ON follows (follower_id, created_at, followee_id);
CREATE INDEX follows_by_followee ON follows (followee_id, created_at, follower_id);

CREATE TABLE blocks (
  blocker_id text COLLATE "C" REFERENCES users ON DELETE CASCADE,
  blocked_id text COLLATE "C" REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);

CREATE INDEX blocks_by_blocked ON blocks (blocked_id, blocker_id);
`;
