import { FIELDS } from "@tackwall/contract/fields";
import { ENQUIRY_WORK_TYPES } from "@tackwall/contract/vocabulary";
import { z } from "zod";
import { Id, Timestamp, textInput } from "./common";

const WorkType = z.enum(ENQUIRY_WORK_TYPES, {
  error: `Choose the kind of work: ${ENQUIRY_WORK_TYPES.join(", ")}`,
});

/** Only its recipient can see one. */
export const Enquiry = z
  .object({
    id: Id,
    workType: WorkType,
    message: z.string(),
    sender: z.object({ name: z.string(), email: z.string(), username: z.string().nullable() }),
    createdAt: Timestamp,
  })
  .meta({ id: "Enquiry" });
export type Enquiry = z.output<typeof Enquiry>;

export const NewEnquiry = z
  .object({
    workType: WorkType,
    message: textInput(FIELDS.message),
    name: textInput(FIELDS.displayName).optional(),
    key: Id.optional().describe(
      "Chosen by the sender. Repeating a request with the same key sends nothing twice.",
    ),
  })
  .meta({ id: "NewEnquiry" });
export type NewEnquiry = z.output<typeof NewEnquiry>;
