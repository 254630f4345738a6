import { expect, test } from "vitest";
import { about, changeStanding, listIds } from "#test/support/community";
import { useTestSite } from "#test/support/site";

const site = useTestSite();

const send = (sender, designer, body) =>
  sender.request(
    "sendEnquiry",
    about(designer, { body: { workType: "freelance", message: "Hello", ...body } }),
  );
const inboxOf = async (designer) => (await designer.call("listEnquiries")).items;
const jobStateOf = async ({ id }) =>
  (
    await site.context.db.query("SELECT state::text FROM pgboss.job WHERE data->>'id' = $1", [id])
  )[0]?.state;

test("a client with no username reaches the designer's list and mail", async () => {
  const [client, designer] = [await site.account(), await site.member()];
  expect((await send(client, designer)).error.fields).toEqual({ name: "Enter your name" });
  expect((await send(client, designer, { name: "Noor Haddad", message: "A logo?" })).status).toBe(
    204,
  );

  expect(await inboxOf(designer)).toMatchObject([
    {
      workType: "freelance",
      message: "A logo?",
      sender: { name: "Noor Haddad", email: client.email, username: null },
    },
  ]);
  expect(await site.mailbox.waitFor(designer.email, /enquiry/)).toMatchObject({
    replyTo: client.email,
    subject: "New enquiry from Noor Haddad",
    text: expect.stringMatching(/A logo\?.*Freelance/s),
  });
  expect(JSON.stringify(site.mailbox.list(client.email))).not.toContain(designer.email);
});

test("markup, quotes and line breaks stay text in the mail", async () => {
  const [client, designer] = [await site.member(), await site.member()];
  const message = `<script>alert("x")</script> $& $1 'quoted'\n.\nمرحبا 👋`;
  await send(client, designer, { name: '"A" <b@x.example>,\r\nBcc: c@x.example', message });

  const mail = await site.mailbox.waitFor(designer.email, /enquiry/);
  expect(mail.replyTo).toBe(client.email);
  expect(mail.subject).toBe('New enquiry from "A" <b@x.example>, Bcc: c@x.example');
  expect(mail.text).toContain(message);
  expect(mail.text).toContain(`${site.url}/${client.username}`);
  expect(mail.html).toContain(
    "&lt;script&gt;alert(&quot;x&quot;)&lt;/script&gt; $&amp; $1 &#39;quoted&#39;<br>.<br>مرحبا 👋",
  );
  expect(mail.html).not.toMatch(/<script|<b@/);
});

test("the mail outlasts an SMTP outage", async () => {
  const [client, designer] = [await site.member(), await site.member()];
  site.mailbox.refuseWith(421);
  expect((await send(client, designer)).status).toBe(204);
  const [enquiry] = await inboxOf(designer);
  await expect.poll(() => jobStateOf(enquiry)).toBe("retry");
  site.mailbox.refuseWith();
  await expect.poll(() => jobStateOf(enquiry)).toBe("completed");
  expect(site.mailbox.list(designer.email).filter(({ replyTo }) => replyTo)).toHaveLength(1);
});

test("repeating a request with its key sends it once, and an edited message still arrives", async () => {
  const [client, designer] = [await site.member(), await site.member()];
  const outcomes = await Promise.all(
    Array.from({ length: 5 }, () => send(client, designer, { key: "k1" })),
  );
  expect(outcomes.map(({ status }) => status)).toEqual([204, 204, 204, 204, 204]);
  await send(client, designer, { key: "k1", message: "Hello again" });
  expect((await inboxOf(designer)).map(({ message }) => message)).toEqual(["Hello again", "Hello"]);
});

test("nobody can write to themself, or to a designer who has switched enquiries off", async () => {
  const [client, designer] = [await site.member(), await site.member({ acceptsEnquiries: false })];
  expect((await send(client, client)).status).toBe(422);
  expect((await send(client, designer)).error.message).toMatch(/isn't taking enquiries/);
  expect((await send(client, await site.account())).status).toBe(404);
  expect(await inboxOf(designer)).toEqual([]);
});

test("three a day go to one designer and ten in all, and refused ones don't count", async () => {
  const [client, ...designers] = await Promise.all(Array.from({ length: 5 }, () => site.member()));
  const refusals = [];
  for (const designer of designers) {
    const outcomes = await Promise.all(Array.from({ length: 4 }, () => send(client, designer)));
    refusals.push(outcomes.find(({ status }) => status === 429).error.message);
  }
  expect((await Promise.all(designers.map(inboxOf))).map(({ length }) => length)).toEqual([
    3, 3, 3, 1,
  ]);
  expect(refusals[0]).toBe("The limit is 3 enquiries a day to one designer. Try again in 24 hours");
  expect(refusals[3]).toBe("The limit is 10 enquiries a day. Try again in 24 hours");
});

test("the list pages, drops what is deleted, and hides a suspended sender", async () => {
  const [client, designer] = [await site.member(), await site.member()];
  for (const message of ["1", "2", "3"]) await send(client, designer, { message });
  const [third, second, first] = await inboxOf(designer);
  expect(await listIds(designer, "listEnquiries", { query: { limit: 2 } })).toEqual([
    third.id,
    second.id,
    first.id,
  ]);

  await designer.call("deleteEnquiry", about(second));
  expect((await inboxOf(designer)).map(({ message }) => message)).toEqual(["3", "1"]);
  await changeStanding(site, client, "suspended");
  expect(await inboxOf(designer)).toEqual([]);
});
