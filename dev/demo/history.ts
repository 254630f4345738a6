import type { Context } from "#server/context";
import { setFeatured } from "#server/features/profiles/portfolio";
import { HOUR, secondsFromNow } from "#server/time";
import type { Published } from "./publish";
import type { Studio } from "./studio";

/** Everyone joined before the oldest shot. */
export const JOINED_HOURS_AGO = 24 * 500;

export const hoursBack = (hours: number): Date => secondsFromNow(-hours * HOUR);

export const studiosById = (shots: Published[]): Map<string, Studio> =>
  new Map(shots.map(({ ownerId, studio }) => [ownerId, studio]));

/** Moves the studios and their shots into the past, and features their best. */
export const backdate = async (context: Context, shots: Published[]): Promise<void> => {
  const { Shot, User } = context.models;
  for (const { id, hoursAgo } of shots) {
    const publishedAt = hoursBack(hoursAgo);
    await Shot.update({ publishedAt, createdAt: publishedAt }, { where: { id } });
  }
  for (const [id, { hire, pieces }] of studiosById(shots)) {
    const availabilityConfirmedAt = hire ? hoursBack(hire.confirmedDaysAgo * 24) : null;
    await User.update(
      { createdAt: hoursBack(JOINED_HOURS_AGO), availabilityConfirmedAt },
      { where: { id } },
    );
    const featured = pieces
      .filter(({ isFeatured }) => isFeatured)
      .flatMap((piece) => shots.find((shot) => shot.piece === piece)?.id ?? []);
    await setFeatured(context, id, featured);
  }
};
