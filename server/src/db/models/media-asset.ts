import type { MediaPurpose } from "@tackwall/contract/media-rules";
import type { Backdrop, MediaKind } from "@tackwall/contract/vocabulary";
import { DataTypes, type ModelStatic, type Sequelize } from "sequelize";
import { creationTime, type Instance, id, integer, table, text } from "./columns";

export type MediaState = "pending" | "uploaded" | "ready" | "rejected";

export type MediaAssetFields = {
  id: string;
  ownerId: string;
  purpose: MediaPurpose;
  state: MediaState;
  kind: MediaKind;
  mime: string;
  sizeBytes: number;
  width: number | null;
  height: number | null;
  durationSec: number | null;
  color: string | null;
  backdrop: Backdrop | null;
  originalKey: string;
  thumbKey: string | null;
  fullKey: string | null;
  lightKey: string | null;
  createdAt: Date;
};

export type MediaAssetRow = Instance<
  MediaAssetFields,
  "ownerId" | "kind" | "mime" | "sizeBytes" | "originalKey"
>;

export const defineMediaAsset = (sequelize: Sequelize): ModelStatic<MediaAssetRow> =>
  sequelize.define<MediaAssetRow>(
    "MediaAsset",
    {
      id: id(),
      ownerId: text(),
      purpose: text("shot"),
      state: text("pending"),
      kind: text(),
      mime: text(),
      sizeBytes: integer(),
      width: integer(),
      height: integer(),
      durationSec: DataTypes.DOUBLE,
      color: text(),
      backdrop: text(),
      originalKey: text(),
      thumbKey: text(),
      fullKey: text(),
      lightKey: text(),
      createdAt: creationTime(),
    },
    table("media_assets"),
  );
