import type { Category } from "@tackwall/contract/vocabulary";
import type { ModelStatic, Sequelize } from "sequelize";
import { count, creationTime, type Instance, id, table, text, textList, time } from "./columns";
import { makeSearchable } from "./searchable";

export type ShotStatus = "processing" | "published" | "failed" | "deleted";

export type ShotFields = {
  id: string;
  ownerId: string;
  mediaId: string;
  status: ShotStatus;
  category: Category;
  title: string;
  description: string;
  altText: string;
  tags: string[];
  failureReason: string | null;
  /** 0 unless it is featured. The highest comes first. */
  prominence: number;
  likesCount: number;
  viewsCount: number;
  bucketsCount: number;
  /** How many members have it in a bucket. */
  saversCount: number;
  searchVector: string;
  publishedAt: Date | null;
  createdAt: Date;
};

export type ShotRow = Instance<ShotFields, "ownerId" | "mediaId" | "category" | "title">;

export const defineShot = (sequelize: Sequelize): ModelStatic<ShotRow> => {
  const Shot = sequelize.define<ShotRow>(
    "Shot",
    {
      id: id(),
      ownerId: text(),
      mediaId: text(),
      status: text("processing"),
      category: text(),
      title: text(),
      description: text(""),
      altText: text(""),
      tags: textList(),
      failureReason: text(),
      prominence: count(),
      likesCount: count(),
      viewsCount: count(),
      bucketsCount: count(),
      saversCount: count(),
      searchVector: text(""),
      publishedAt: time(),
      createdAt: creationTime(),
    },
    table("shots"),
  );
  makeSearchable(Shot, { names: ["title", "tags"], details: ["description"] });
  return Shot;
};
