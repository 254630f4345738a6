import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { PALETTES } from "@tackwall/contract/palette";
import { screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { launchApp, press } from "@/testing/app";
import { mediaCase } from "@/testing/disk";
import { openLink, phone } from "@/testing/phone";
import { newMember, titlesBy } from "@/testing/site";

// What each release left on a phone. Add a file when that changes, and never edit an old one.
const RELEASES = join(__dirname, "../../testing/releases");

const restore = (release, member) => {
  const text = readFileSync(join(RELEASES, release), "utf8");
  const { documents, ...stores } = JSON.parse(
    text.replace(/\$(\w+)/g, (_, field) => member[field]),
  );
  for (const [store, entries] of Object.entries(stores)) {
    for (const [key, value] of Object.entries(entries))
      phone[store].set(key, JSON.stringify(value));
  }
  for (const [path, sample] of Object.entries(documents)) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true });
    file.write(mediaCase(sample));
  }
};

test.each(readdirSync(RELEASES))(
  "the settings, session and drafts of %s still open",
  async (release) => {
    const [ana, designer] = await Promise.all([newMember(), newMember()]);
    restore(release, { ...ana, designerId: designer.id });
    await launchApp("tackwall://search");
    expect(await screen.findByText("risograph")).toHaveStyle({ color: PALETTES.dark.text });

    openLink(`tackwall://${designer.username}`);
    await press("Get in touch");
    expect(await screen.findByLabelText("Message")).toHaveDisplayValue("A poster series");

    await press("Profile");
    await press("Retry");
    await waitFor(async () => expect((await titlesBy(ana)).published).toEqual(["Tide tables"]));
  },
);
