const whenRowsComeOrGo = (table: string, name: string, call: string): string => `
CREATE TRIGGER ${name}_added AFTER INSERT ON ${table} REFERENCING NEW TABLE AS changed
  FOR EACH STATEMENT EXECUTE FUNCTION ${call};
CREATE TRIGGER ${name}_removed AFTER DELETE ON ${table} REFERENCING OLD TABLE AS changed
  FOR EACH STATEMENT EXECUTE FUNCTION ${call};`;

const counter = (parent: string, column: string, table: string, key: string): string =>
  whenRowsComeOrGo(table, column, `adjust_count('${parent}', '${column}', '${key}')`);

// The database keeps every count, in the statement that changes its rows, so no code path can forget.
export const counts = `
CREATE FUNCTION adjust_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'UPDATE %1$I AS parent SET %2$I = %2$I + $1 * delta.size
     FROM (SELECT %3$I AS id, count(*) AS size FROM changed GROUP BY 1) AS delta
     WHERE parent.id = delta.id',
    VARIADIC TG_ARGV
  ) USING CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
  RETURN NULL;
END $$;

${counter("users", "followers_count", "follows", "followee_id")}
${counter("users", "following_count", "follows", "follower_id")}
${counter("users", "buckets_count", "buckets", "owner_id")}
${counter("shots", "likes_count", "likes", "shot_id")}
${counter("shots", "views_count", "views", "shot_id")}
${counter("shots", "buckets_count", "bucket_items", "shot_id")}
${counter("buckets", "shots_count", "bucket_items", "bucket_id")}

-- Triggers fire in name order, so buckets_count has locked the shots and this sees every rival save.
CREATE FUNCTION count_savers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE shots SET savers_count = (
    SELECT count(DISTINCT buckets.owner_id)
    FROM bucket_items JOIN buckets ON buckets.id = bucket_items.bucket_id
    WHERE bucket_items.shot_id = shots.id
  ) WHERE id = ANY (ARRAY(SELECT shot_id FROM changed));
  RETURN NULL;
END $$;

${whenRowsComeOrGo("bucket_items", "savers_count", "count_savers()")}

CREATE FUNCTION count_published_shots() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  delta integer := (NEW.status IS NOT DISTINCT FROM 'published')::integer
    - (OLD.status IS NOT DISTINCT FROM 'published')::integer;
BEGIN
  UPDATE users SET shots_count = shots_count + delta
  WHERE delta <> 0 AND id = coalesce(NEW.owner_id, OLD.owner_id);
  RETURN NULL;
END $$;

CREATE TRIGGER shots_count AFTER INSERT OR DELETE OR UPDATE OF status ON shots
  FOR EACH ROW EXECUTE FUNCTION count_published_shots();
`;
