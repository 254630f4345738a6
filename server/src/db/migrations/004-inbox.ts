export const inbox = `
CREATE TABLE activity_events (
  id text COLLATE "C" PRIMARY KEY,
  recipient_id text COLLATE "C" NOT NULL REFERENCES users ON DELETE CASCADE,
  actor_id text COLLATE "C" NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('like', 'follow', 'bucket_add')),
  shot_id text COLLATE "C" REFERENCES shots ON DELETE CASCADE,
  bucket_id text COLLATE "C" REFERENCES buckets ON DELETE CASCADE,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE NULLS NOT DISTINCT (actor_id, recipient_id, type, shot_id),
  CHECK (actor_id <> recipient_id),
  CHECK ((type = 'follow') = (shot_id IS NULL)),
  CHECK ((type = 'bucket_add') = (bucket_id IS NOT NULL))
);

CREATE INDEX activity_by_recipient ON activity_events (recipient_id, created_at, id);
CREATE INDEX activity_unread ON activity_events (recipient_id, actor_id) WHERE NOT is_read;
CREATE INDEX activity_by_shot ON activity_events (shot_id) WHERE shot_id IS NOT NULL;
CREATE INDEX activity_by_bucket ON activity_events (bucket_id) WHERE bucket_id IS NOT NULL;

CREATE TABLE enquiries (
  id text COLLATE "C" PRIMARY KEY,
  recipient_id text COLLATE "C" NOT NULL REFERENCES users ON DELETE CASCADE,
  sender_id text COLLATE "C" NOT NULL REFERENCES users ON DELETE CASCADE,
  sender_name text NOT NULL,
  work_type text NOT NULL CHECK (work_type IN ('freelance', 'full_time', 'other')),
  message text NOT NULL CHECK (message <> ''),
  key text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (sender_id, key)
);

CREATE INDEX enquiries_by_recipient ON enquiries (recipient_id, created_at, id);

CREATE TABLE reports (
  id text COLLATE "C" PRIMARY KEY,
  reporter_id text COLLATE "C" REFERENCES users ON DELETE SET NULL,
  user_id text COLLATE "C" NOT NULL REFERENCES users ON DELETE CASCADE,
  shot_id text COLLATE "C",
  reason text NOT NULL
    CHECK (reason IN ('spam', 'stolen_work', 'abuse', 'sexual', 'child_safety', 'other')),
  note text NOT NULL DEFAULT '',
  resolved_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX reports_by_reporter ON reports (reporter_id);
CREATE INDEX reports_by_user ON reports (user_id);
`;
