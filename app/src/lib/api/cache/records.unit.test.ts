import { queryClient } from "./query-client";
import { dropFromLists, findRecord, updateRecord } from "./records";

const owner = { id: "ana", displayName: "Ana" };
const card = (id) => ({ id, likesCount: 0, owner });
const feed = () => queryClient.getQueryData(["feed"]);

beforeEach(() => {
  queryClient.clear();
  const pages = [{ items: [card("a"), card("b")] }, { items: [card("c")] }];
  queryClient.setQueryData(["feed"], { pages, pageParams: [undefined, null, "next"] });
  queryClient.setQueryData(["shot", "b"], { ...card("b"), tags: ["a"] });
  queryClient.setQueryData(["me"], { ...owner, email: "ana@studio.example" });
});

test("a change reaches every copy, and every other record keeps its identity", () => {
  const before = feed();
  updateRecord("b", ({ likesCount }) => ({ likesCount: likesCount + 1 }));

  expect(feed().pages[0].items[1].likesCount).toBe(1);
  expect(queryClient.getQueryData(["shot", "b"]).likesCount).toBe(1);
  expect(feed().pages[0].items[0]).toBe(before.pages[0].items[0]);
  expect(feed().pages[1]).toBe(before.pages[1]);
});

test("a copy takes no field that it lacked, so an address never spreads into stored feeds", () => {
  updateRecord("ana", () => ({ displayName: "Ana Ruiz", email: "new@studio.example" }));
  expect(findRecord("c").owner).toEqual({ id: "ana", displayName: "Ana Ruiz" });
  expect(queryClient.getQueryData(["me"]).email).toBe("new@studio.example");
});

test("a dropped record leaves its lists, and their paging stays whole", () => {
  dropFromLists("a");
  expect(feed()).toEqual({
    pages: [{ items: [card("b")] }, { items: [card("c")] }],
    pageParams: [undefined, null, "next"],
  });
  expect(findRecord("a")).toBeUndefined();
  expect(queryClient.getQueryData(["shot", "b"]).tags).toEqual(["a"]);
});

test("a change doesn't pass for a fresh read", async () => {
  await queryClient.invalidateQueries();
  updateRecord("b", () => ({ likesCount: 9 }));
  expect(queryClient.getQueryState(["feed"]).isInvalidated).toBe(true);
});
