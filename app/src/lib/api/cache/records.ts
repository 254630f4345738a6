import { queryClient } from "./query-client";

type Entity = { id: string };
type Change = (record: object) => object | undefined;

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null;

const findIn = (value: unknown, id: string): object | undefined => {
  if (!isObject(value)) return undefined;
  if (value.id === id) return value;
  for (const child of Object.values(value)) {
    const found = findIn(child, id);
    if (found) return found;
  }
  return undefined;
};

const changeIn = (value: unknown, id: string, change: Change): unknown => {
  if (!isObject(value) || !findIn(value, id)) return value;
  if (Array.isArray(value)) {
    return value.flatMap((item) =>
      item?.id === id ? (change(item) ?? []) : [changeIn(item, id, change)],
    );
  }
  if (value.id === id) return change(value) ?? value;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, changeIn(child, id, change)]),
  );
};

// Ids are unique across kinds, so no list of the caches that might hold a record is needed.
const changeEverywhere = (id: string, change: Change): void => {
  for (const query of queryClient.getQueryCache().getAll()) {
    const data = changeIn(query.state.data, id, change);
    if (data !== query.state.data) query.setState({ data });
  }
};

/** Updates every cached copy of a record. A copy takes only the fields that it already has. */
export const updateRecord = <Shape extends Entity>(
  id: string,
  changes: (copy: Partial<Shape>) => Partial<Shape>,
): void =>
  changeEverywhere(id, (copy) => ({
    ...copy,
    ...Object.fromEntries(Object.entries(changes(copy)).filter(([field]) => field in copy)),
  }));

export const dropFromLists = (id: string): void => changeEverywhere(id, () => undefined);

export const findRecord = <Shape extends Entity>(id: string): Shape | undefined =>
  findIn(
    queryClient
      .getQueryCache()
      .getAll()
      .map((query) => query.state.data),
    id,
  ) as Shape | undefined;
