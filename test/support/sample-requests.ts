import type { Operation } from "@tackwall/contract/api";
import { startSession } from "#server/features/auth/sessions";
import type { Input } from "./client";
import { about, addShot } from "./community";
import { mediaCase } from "./media-case";
import { type TestAccount, type TestMember, uniqueEmail } from "./people";
import { shotBody, uploadFile } from "./publishing";
import type { TestSite } from "./site";

/** Makes what one request needs. The credentials in it are the caller's own. */
type Sample = (caller?: TestAccount) => Input | Promise<Input>;

/** A well-formed request to every endpoint, each about things that belong to `owner`. */
export const sampleRequests = (site: TestSite, owner: TestMember): Record<Operation, Sample> => {
  const { context, mailbox, visitor } = site;
  const shot = () => addShot(site, owner);
  const bucket = () => context.models.Bucket.create({ ownerId: owner.id, name: "Logos" });
  const upload = (purpose?: "avatar") => uploadFile(owner, mediaCase("plain.png"), { purpose });

  const nothing: Sample = () => ({});
  const aboutOwner =
    (body?: object): Sample =>
    () =>
      about(owner, { body });
  const aboutShot =
    (body?: object): Sample =>
    async () =>
      about(await shot(), { body });
  const aboutBucket =
    (body?: object): Sample =>
    async () =>
      about(await bucket(), { body });
  const aboutItem: Sample = async () => ({
    params: { id: (await bucket()).id, shotId: (await shot()).id },
  });

  return {
    getHealth: nothing,
    getSite: nothing,
    startEmailSignIn: (caller) => ({ body: { email: caller?.email ?? uniqueEmail() } }),
    verifyEmailCode: async (caller) => {
      const email = caller?.email ?? uniqueEmail();
      await visitor.call("startEmailSignIn", { body: { email } });
      return { body: { email, code: mailbox.codeFor(email) } };
    },
    signInWithProvider: () => ({
      body: { provider: "google", code: "unknown", redirectUri: "a", codeVerifier: "b" },
    }),
    refreshTokens: (caller) => ({ body: { refreshToken: caller?.refreshToken } }),
    signOut: async () => ({
      body: { refreshToken: (await startSession(context, owner.id)).refreshToken },
    }),
    claimUsername: () => ({ body: { username: owner.username } }),
    getMe: nothing,
    updateMe: () => ({ body: { bio: "Hello", availability: {} } }),
    deleteMe: () => ({ body: { confirm: "someone_else" } }),
    setAvatar: async () => ({
      body: { mediaId: await upload("avatar"), crop: { left: 0, top: 0, size: 100 } },
    }),
    removeAvatar: nothing,
    getUserByUsername: () => ({ params: { username: owner.username } }),
    getUser: aboutOwner(),
    listUserShots: aboutOwner(),
    setFeatured: async () => ({ body: { shotIds: [(await shot()).id] } }),
    followUser: aboutOwner(),
    unfollowUser: aboutOwner(),
    listFollowers: aboutOwner(),
    listFollowing: aboutOwner(),
    listFeed: nothing,
    getShot: aboutShot(),
    updateShot: aboutShot({ title: "Renamed" }),
    deleteShot: aboutShot(),
    viewShot: aboutShot(),
    likeShot: aboutShot(),
    unlikeShot: aboutShot(),
    createMedia: () => ({ body: { mime: "image/png", sizeBytes: 1000 } }),
    discardMedia: async () => about({ id: await upload() }),
    createShot: async () => ({ body: shotBody(await upload()) }),
    retryShot: async () =>
      about(await addShot(site, owner, { status: "failed", publishedAt: null }), { body: {} }),
    listUnpublishedShots: nothing,
    listMyBuckets: nothing,
    listUserBuckets: aboutOwner(),
    createBucket: () => ({ body: { name: "Logos" } }),
    getBucket: aboutBucket(),
    updateBucket: aboutBucket({ name: "Renamed" }),
    deleteBucket: aboutBucket(),
    listBucketShots: aboutBucket(),
    addToBucket: aboutItem,
    removeFromBucket: aboutItem,
    search: () => ({ query: { q: "untitled" } }),
    listActivity: nothing,
    countUnread: nothing,
    markActivityRead: () => ({ body: { ids: ["a"] } }),
    sendEnquiry: aboutOwner({ workType: "other", message: "Hello", name: "Noor" }),
    listEnquiries: nothing,
    deleteEnquiry: async () => {
      const people = { recipientId: owner.id, senderId: owner.id, senderName: "Noor" };
      return about(
        await context.models.Enquiry.create({ ...people, workType: "other", message: "Hello" }),
      );
    },
    blockUser: aboutOwner(),
    unblockUser: aboutOwner(),
    listBlocks: nothing,
    reportUser: aboutOwner({ reason: "spam" }),
    reportShot: aboutShot({ reason: "spam" }),
  };
};
