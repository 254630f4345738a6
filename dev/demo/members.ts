import type { EnquiryWorkType } from "@tackwall/contract/vocabulary";
import { cycle, noise } from "./kit/numbers";

export type Member = { username: string; displayName: string; headline: string; location: string };

// 53 and 47 names: with no common factor, every pair is new.
const GIVEN_NAMES =
  `Ada Aiko Amara Anders Anika Arlo Bea Bruno Camille Cyrus Dalia Dario Edda Elif Emeka
  Farah Felix Gita Hana Hugo Ida Imre Ines Jonas Juno Kai Keira Kofi Lars Leila Luca Maeve Mateo Mina
  Nadia Nils Noor Omar Otto Paloma Priya Quinn Ravi Rosa Sana Soren Tariq Thea Uma Vera Wen Yara Zeno`.split(
    /\s+/,
  );
const FAMILY_NAMES = `Varga Okafor Lind Moreau Sato Adler Costa Haddad Novak Reyes Berg Iyer Quist
  Duarte Kimura Mensah Falk Rossi Tan Ward Aydin Brandt Chen Diallo Eklund Ferro Gill Holm Ito Jansen
  Kaya Lobo Marsh Nair Ortiz Park Rahman Silva Toft Ueda Vidal Weiss Yoon Zaman Bell Cruz Dahl`.split(
  /\s+/,
);
const TRADES = [
  "Illustrator",
  "Art director",
  "",
  "Design student",
  "Product designer",
  "Letterer",
  "",
  "Brand designer",
  "Animator",
  "Front-end developer",
  "Printmaker",
];
const CITIES = [
  "Porto",
  "Berlin",
  "",
  "Nairobi",
  "São Paulo",
  "Osaka",
  "Leeds",
  "Mumbai",
  "Montréal",
];
const HANDLE_ENDINGS = ["draws", "makes", "design"];

export const demoAddress = (username: string): string => `${username}@demo.example`;

/** People who publish nothing, but like, follow and save. */
export const MEMBERS: Member[] = Array.from({ length: GIVEN_NAMES.length * 5 }, (_, i) => {
  const [given, family] = [cycle(GIVEN_NAMES, i), cycle(FAMILY_NAMES, i)];
  const handles = [
    `${given}_${family}`,
    `${given}${family}`,
    ...HANDLE_ENDINGS.map((ending) => `${given}_${ending}`),
  ];
  return {
    username: cycle(handles, i).toLowerCase(),
    displayName: `${given} ${family}`,
    headline: cycle(TRADES, i),
    location: cycle(CITIES, noise(i) * CITIES.length),
  };
});

export const BUCKET_NAMES = [
  "Inspiration",
  "Colour ideas",
  "Wish I'd made this",
  "Mood board",
  "For later",
];

export const ENQUIRIES: { to: string; workType: EnquiryWorkType; message: string }[] = [
  {
    to: "marea",
    workType: "freelance",
    message:
      "We make cider in Asturias and our labels look like cough syrup. Could you take on three bottles and a gift box before the harvest?",
  },
  {
    to: "pocket",
    workType: "full_time",
    message:
      "Our team of six builds a savings app, and your budget screens are pinned over my desk. Do you have half an hour next week?",
  },
  {
    to: "marea",
    workType: "other",
    message:
      "I teach a packaging class. Would one of you talk to my students about the sardine tins?",
  },
  {
    to: "ridgeline",
    workType: "freelance",
    message: "We need four seasonal posters for a mountain railway. What is your lead time?",
  },
  {
    to: "marea",
    workType: "freelance",
    message:
      "I'm opening a cheese shop and need a logo, a sign and wrapping paper.\n\nThe budget is about €6,000.",
  },
  {
    to: "mango",
    workType: "freelance",
    message:
      "¡Hola! Could you draw a mascot for our library's summer reading club? The children voted for an axolotl.",
  },
];
