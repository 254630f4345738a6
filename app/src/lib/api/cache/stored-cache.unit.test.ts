import { CATEGORIES, FEEDS } from "@tackwall/contract/vocabulary";
import { waitFor } from "@testing-library/react-native";
import { useSession } from "@/lib/auth/session";
import { phone } from "@/testing/phone";
import { newMember, newShot } from "@/testing/site";
import { queryClient } from "./query-client";
import { restoreCache } from "./stored-cache";

const ANDROID_ROW_BYTES = 2_000_000;

test("after endless browsing the stored cache keeps each feed's start, and goes at sign-out", async () => {
  const shot = {
    ...(await newShot(await newMember())),
    title: "字".repeat(64),
    altText: "字".repeat(300),
  };
  const pages = Array(40).fill({ items: Array(24).fill(shot), nextCursor: "next" });
  const stored = () => phone.storage.get("tackwall.cache") ?? "";
  useSession.setState({ account: { id: "ana", username: "ana" } });
  await restoreCache();

  queryClient.setQueryData(["enquiries"], "A private message");
  for (const category of [undefined, ...CATEGORIES]) {
    for (const feed of FEEDS)
      queryClient.setQueryData(["feed", feed, category], {
        pages,
        pageParams: Array(40).fill("next"),
      });
  }
  await waitFor(() => expect(JSON.parse(stored()).clientState.queries).toHaveLength(10));

  expect(Buffer.byteLength(stored())).toBeLessThan(0.6 * ANDROID_ROW_BYTES);
  expect(FEEDS.filter((feed) => stored().includes(`["feed","${feed}",null]`))).toEqual(FEEDS);
  expect(stored().includes("A private message")).toBe(false);

  useSession.setState({ account: null });
  await waitFor(() => expect(stored().includes(shot.id)).toBe(false));
});
