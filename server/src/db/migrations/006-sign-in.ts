export const signIn = `
CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

-- One signed-in device. Its refresh tokens are derived from the id and generation, and never stored.
CREATE TABLE sessions (
  id text COLLATE "C" PRIMARY KEY,
  user_id text COLLATE "C" NOT NULL REFERENCES users ON DELETE CASCADE,
  generation integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE identities (
  provider text CHECK (provider IN ('google', 'apple', 'github')),
  subject text,
  user_id text COLLATE "C" NOT NULL REFERENCES users ON DELETE CASCADE,
  sealed_token text,
  PRIMARY KEY (provider, subject)
);

CREATE INDEX identities_by_user ON identities (user_id);

CREATE TABLE relays (
  state text PRIMARY KEY,
  provider text NOT NULL,
  nonce text NOT NULL,
  app_state text NOT NULL,
  challenge text NOT NULL,
  redirect_uri text NOT NULL,
  code_hash text UNIQUE,
  name text NOT NULL DEFAULT '',
  expires_at timestamptz(3) NOT NULL
);

-- In the shape that rate-limiter-flexible asks for.
-- Unlogged, so that counting a write costs no flush to disk. A crash only starts the counts afresh.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
`;
