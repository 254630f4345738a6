import type { ShotDetails } from "@tackwall/contract/schemas/shot";
import type { ProfileChanges } from "@tackwall/contract/schemas/user";
import type { WorkType } from "@tackwall/contract/vocabulary";
import type { Svg } from "./kit/shapes";

export type Drawing = {
  /** The background colour; "none" leaves it transparent. */
  ground: string;
  /** 800 by 600 unless given. */
  size?: [width: number, height: number];
  /** A video's `sound` is a waveform, as an ffmpeg expression in the seconds `t`. */
  motion?: { format: "gif" | "mp4"; seconds: number; sound?: string };
  /** `time` goes from 0 to 1 over one loop. */
  draw: (time: number) => Svg;
};

export type Piece = Required<ShotDetails> & Drawing & { isFeatured?: boolean };

export type Studio = {
  username: string;
  profile: ProfileChanges & { displayName: string };
  /** Given when the studio is available for work. */
  hire?: { workTypes: WorkType[]; remote: boolean; inMonths?: number; confirmedDaysAgo: number };
  avatar: Svg;
  /** Each collects the other studios' pieces that carry one of its tags. */
  buckets: { name: string; description: string; tags: string[] }[];
  /** In the order of Popular, which is roughly newest first. */
  pieces: Piece[];
};
