import type { EnquiryWorkType } from "@tackwall/contract/vocabulary";
import type { ModelStatic, Sequelize } from "sequelize";
import { creationTime, type Instance, id, table, text } from "./columns";

export type EnquiryFields = {
  id: string;
  recipientId: string;
  senderId: string;
  senderName: string;
  workType: EnquiryWorkType;
  message: string;
  key: string | null;
  createdAt: Date;
};

export type EnquiryRow = Instance<
  EnquiryFields,
  "recipientId" | "senderId" | "senderName" | "workType" | "message"
>;

export const defineEnquiry = (sequelize: Sequelize): ModelStatic<EnquiryRow> =>
  sequelize.define<EnquiryRow>(
    "Enquiry",
    {
      id: id(),
      recipientId: text(),
      senderId: text(),
      senderName: text(),
      workType: text(),
      message: text(),
      key: text(),
      createdAt: creationTime(),
    },
    table("enquiries"),
  );
