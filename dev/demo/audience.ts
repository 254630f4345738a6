import sql from "sql-template-tag";
import type { Context } from "#server/context";
import { newId } from "#server/db/ids";
import { hoursBack, JOINED_HOURS_AGO, studiosById } from "./history";
import { cycle, noise } from "./kit/numbers";
import { BUCKET_NAMES, demoAddress, ENQUIRIES, MEMBERS } from "./members";
import type { Published } from "./publish";

type Person = { id: string; displayName: string };
type Like = { userId: string; shotId: string; createdAt: Date };

const LIKES_PER_SAVE = 12;
const UNREAD_HOURS = 1;

const sample = (ids: string[], count: number, salt: number): string[] =>
  ids
    .map((id, i) => ({ id, lot: noise(i, salt) }))
    .sort((a, b) => a.lot - b.lot)
    .slice(0, count)
    .map(({ id }) => id);

const addMembers = async ({ models }: Context): Promise<Person[]> => {
  const people: Person[] = [];
  const createdAt = hoursBack(JOINED_HOURS_AGO);
  // One by one, since the model's hook makes them searchable.
  for (const member of MEMBERS) {
    people.push(
      await models.User.create({ ...member, email: demoAddress(member.username), createdAt }),
    );
  }
  return people;
};

const addFollows = async (
  { models }: Context,
  shots: Published[],
  everyone: string[],
): Promise<void> => {
  const studios = studiosById(shots);
  const members = everyone.filter((id) => !studios.has(id));
  const follows = [...studios].flatMap(([id, { pieces }], turn) => {
    const others = everyone.filter((other) => other !== id);
    const followers = sample(others, pieces.length * 14 + noise(turn) * 70, turn);
    const followees = sample(members, 8 + noise(turn, 1) * 30, -turn);
    return [
      ...followers.map((followerId) => ({ followerId, followeeId: id })),
      ...followees.map((followeeId) => ({ followerId: id, followeeId })),
    ];
  });
  await models.Follow.bulkCreate(
    follows.map((follow, i) => ({
      ...follow,
      createdAt: hoursBack(JOINED_HOURS_AGO * noise(i) ** 2),
    })),
    { returning: false },
  );
};

const addLikes = async (
  { models }: Context,
  shots: Published[],
  everyone: string[],
): Promise<Like[]> => {
  const likes = shots.flatMap(({ id, ownerId, hoursAgo, likes: count }, turn) =>
    sample(
      everyone.filter((other) => other !== ownerId),
      count,
      turn,
    ).map((userId, i) => ({
      userId,
      shotId: id,
      createdAt: hoursBack(hoursAgo * noise(turn, i)),
    })),
  );
  await models.Like.bulkCreate(likes, { returning: false });
  return likes;
};

/** A studio collects by tag, and a member saves some of what they liked. */
const addBuckets = async (
  { models }: Context,
  shots: Published[],
  members: Person[],
  likes: Like[],
): Promise<void> => {
  const saves = likes.filter((_, i) => i % LIKES_PER_SAVE === 0);
  const buckets = [
    ...[...studiosById(shots)].flatMap(([ownerId, studio]) =>
      studio.buckets.map(({ tags, ...bucket }) => ({
        ...bucket,
        ownerId,
        items: shots
          .filter(
            (shot) => shot.ownerId !== ownerId && shot.piece.tags.some((tag) => tags.includes(tag)),
          )
          .map(({ id, hoursAgo }) => ({ shotId: id, createdAt: hoursBack(hoursAgo / 2) })),
      })),
    ),
    ...members.map(({ id }, i) => ({
      name: cycle(BUCKET_NAMES, i),
      ownerId: id,
      items: saves.filter(({ userId }) => userId === id),
    })),
  ]
    .filter(({ items }) => items.length > 0)
    .map((bucket) => ({
      ...bucket,
      id: newId(),
      createdAt: hoursBack(JOINED_HOURS_AGO),
      updatedAt: new Date(Math.max(...bucket.items.map(({ createdAt }) => createdAt.getTime()))),
    }));
  await models.Bucket.bulkCreate(buckets, { returning: false });
  await models.BucketItem.bulkCreate(
    buckets.flatMap(({ id, items }) =>
      items.map(({ shotId, createdAt }) => ({ bucketId: id, shotId, addedAt: createdAt })),
    ),
    { returning: false },
  );
};

const addViews = async ({ db }: Context, shots: Published[]): Promise<void> => {
  const counts = shots.map(({ likes }, i) => Math.round(likes * (2.5 + 2 * noise(i))));
  await db.query(sql`
    INSERT INTO views (shot_id, day, viewer)
    SELECT id, published_at::date, generate_series(1, total)::text
    FROM unnest(${shots.map(({ id }) => id)}::text[], ${counts}::integer[]) AS wanted (id, total)
    JOIN shots USING (id)`);
};

const addActivity = async ({ db }: Context, everyone: string[]): Promise<void> => {
  await db.query(sql`
    INSERT INTO activity_events (id, recipient_id, actor_id, type, shot_id, bucket_id, created_at, is_read)
    SELECT ${newId()}::text || row_number() OVER (), deed.*, time < ${hoursBack(UNREAD_HOURS)}
    FROM (
      SELECT shots.owner_id, user_id, 'like', shot_id, NULL, likes.created_at
      FROM likes JOIN shots ON shots.id = shot_id
      UNION ALL
      SELECT shots.owner_id, buckets.owner_id, 'bucket_add', shot_id, bucket_id, added_at
      FROM bucket_items JOIN shots ON shots.id = shot_id JOIN buckets ON buckets.id = bucket_id
      UNION ALL
      SELECT followee_id, follower_id, 'follow', NULL, NULL, created_at FROM follows
    ) AS deed (recipient_id, actor_id, type, shot_id, bucket_id, time)
    WHERE actor_id = ANY (${everyone}) AND actor_id <> recipient_id
    ON CONFLICT DO NOTHING`);
};

const addEnquiries = async ({ models }: Context, members: Person[]): Promise<void> => {
  for (const [i, { to, ...enquiry }] of ENQUIRIES.entries()) {
    const recipient = await models.User.findOne({ where: { username: to }, rejectOnEmpty: true });
    const sender = cycle(members, i * 31);
    await models.Enquiry.create({
      ...enquiry,
      recipientId: recipient.id,
      senderId: sender.id,
      senderName: sender.displayName,
      createdAt: hoursBack(5 + i * 40),
    });
  }
};

/** Adds the members and all that they did. The database's triggers keep the counts. */
export const addAudience = async (context: Context, shots: Published[]): Promise<void> => {
  const members = await addMembers(context);
  const everyone = [...studiosById(shots).keys(), ...members.map(({ id }) => id)];
  await addFollows(context, shots, everyone);
  await addBuckets(context, shots, members, await addLikes(context, shots, everyone));
  await addViews(context, shots);
  await addActivity(context, everyone);
  await addEnquiries(context, members);
};
