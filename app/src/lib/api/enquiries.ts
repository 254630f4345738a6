import { api } from "./api";
import { unlessGone } from "./api-error";
import { dropFromLists } from "./cache/records";
import { type Paged, usePaged } from "./cache/usePaged";
import type { Enquiry, NewEnquiry } from "./generated/types.gen";

export const useEnquiries = (): Paged<Enquiry> =>
  usePaged(["enquiries"], api.listEnquiries, { staleTime: 0 });

export const sendEnquiry = async (id: string, body: NewEnquiry): Promise<void> => {
  await api.sendEnquiry({ path: { id }, body });
};

export const deleteEnquiry = async (id: string): Promise<void> => {
  await api.deleteEnquiry({ path: { id } }).catch(unlessGone);
  dropFromLists(id);
};
