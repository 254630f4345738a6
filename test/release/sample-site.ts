import { about } from "#test/support/community";
import { mediaCase } from "#test/support/media-case";
import { signUp, type TestMember } from "#test/support/people";
import { publishFile, submitFile, uploadFile } from "#test/support/publishing";
import type { Deployment } from "./deployment";

export const ANA = "ana@studio.example";

/** Puts one of everything into a running deployment, through its API. Gives its designer. */
export const fillSampleSite = async (site: Deployment): Promise<TestMember> => {
  const ana = await signUp(site, {
    email: ANA,
    username: "ana",
    displayName: "Ana Conceição 🎨",
    specialties: ["Lettering"],
    availableForHire: true,
  });
  const ben = await signUp(site, { email: "ben@studio.example", username: "ben" });
  const cal = await signUp(site, { email: "cal@studio.example", username: "cal" });

  const avatarId = await uploadFile(ana, mediaCase("plain.png"), { purpose: "avatar" });
  await ana.call("setAvatar", { body: { mediaId: avatarId } });
  const poster = await publishFile(ana, mediaCase("plain.png"), {
    title: "Poster",
    tags: ["jazz"],
  });
  await publishFile(ana, mediaCase("uneven-delays.gif"), { title: "Loop" });
  await publishFile(ana, mediaCase("odd-size-444.mp4"), { title: "Reel" });
  await submitFile(ana, mediaCase("399x300.png"), { title: "Too small" });
  await ana.call("setFeatured", { body: { shotIds: [poster.id] } });

  const bucket = await ben.call("createBucket", { body: { name: "Keepers" } });
  await ben.call("addToBucket", { params: { id: bucket.id, shotId: poster.id } });
  await ben.call("likeShot", about(poster));
  await ben.call("viewShot", about(poster));
  await ben.call("followUser", about(ana));
  const enquiry = { workType: "freelance", message: "Are you free in May?" };
  await ben.call("sendEnquiry", about(ana, { body: enquiry }));
  await ana.call("reportUser", about(cal, { body: { reason: "spam" } }));
  await ana.call("blockUser", about(cal));
  return ana;
};
