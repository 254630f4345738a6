import axios, {
  type AxiosResponse,
  type InternalAxiosRequestConfig,
  isAxiosError,
  isCancel,
} from "axios";
import { currentAccount } from "@/lib/auth/session";
import { vault } from "@/lib/auth/vault";
import { recheckNetwork } from "@/lib/device/network";
import { API_URL } from "@/lib/site";
import { RequestError } from "./api-error";
import { client } from "./generated/client.gen";
import * as sdk from "./generated/sdk.gen";
import { renewAccess } from "./renewal";

const TIMEOUT_MS = 10_000;
// Sign-in itself needs these, so they can't wait for a token.
const SIGN_IN_PATHS = ["/auth/", "/site"];

type Request = InternalAxiosRequestConfig & { accountId?: string; isRepeat?: boolean };

const bearer = (token: string | undefined): string | undefined => token && `Bearer ${token}`;

const attachToken = async (request: Request): Promise<Request> => {
  if (SIGN_IN_PATHS.some((path) => request.url?.startsWith(`${API_URL}${path}`))) return request;
  request.accountId ??= currentAccount()?.id;
  if (currentAccount() && !(await vault.read())) await renewAccess();
  // A change that waited behind Sign-in is never sent in someone else's name.
  const mayUseToken =
    currentAccount() && (request.method === "get" || request.accountId === currentAccount()?.id);
  request.headers.Authorization = mayUseToken
    ? bearer((await vault.read())?.accessToken)
    : undefined;
  return request;
};

const http = axios.create({ timeout: TIMEOUT_MS });

const repeatOrExplain = async (error: unknown): Promise<AxiosResponse> => {
  if (!isAxiosError(error) || isCancel(error as unknown)) throw error;
  const request: Request | undefined = error.config;
  if (error.response?.status === 401 && request?.headers.Authorization && !request.isRepeat) {
    const isStillCurrent =
      request.headers.Authorization === bearer((await vault.read())?.accessToken);
    if (isStillCurrent) await renewAccess();
    const repeat: Request = { ...request, isRepeat: true };
    return http.request(repeat);
  }
  if (!error.response) recheckNetwork();
  throw new RequestError(error.response);
};

http.interceptors.request.use(attachToken);
http.interceptors.response.use(undefined, repeatOrExplain);

client.setConfig({ baseURL: API_URL, axios: http });

export const operations = sdk;

/** For addresses outside the API: it sends no token and has no time limit. */
export const plainHttp = axios;
