import { createPrivateKey } from "node:crypto";
import { type AdjustableLimits, DEFAULT_LIMITS } from "@tackwall/contract/limits";
import addressparser from "nodemailer/lib/addressparser";
import { z } from "zod";
import { type Environment, type EnvironmentReader, readEnvironment } from "./environment";
import type { S3Options } from "./storage/s3-storage";

const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"] as const;

export type MailAddress = { name: string; address: string };

export type StorageSettings = { kind: "folder"; dir: string } | ({ kind: "s3" } & S3Options);

/** With a `baseUrl`, the provider's paths are requested there and not from its own hosts. */
type ProviderApp = { clientId: string; baseUrl?: string };
export type OAuthClient = ProviderApp & { clientSecret: string };
export type AppleClient = ProviderApp & { teamId: string; keyId: string; privateKey: string };

export type Settings = {
  /** An origin, without a trailing slash. */
  siteUrl: string;
  host: string;
  port: number;
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  mailFrom: MailAddress;
  authSecret: string;
  storage: StorageSettings;
  /** How many proxies stand in front, or their addresses. */
  trustProxy: number | string[];
  logLevel: (typeof LOG_LEVELS)[number];
  operator: { name: string; address?: string; email: string };
  providers: { google?: OAuthClient; apple?: AppleClient; github?: OAuthClient };
  /** Where a social sign-in may return to, beside the site and the app's own scheme. */
  extraRedirectUris: string[];
  appLinks: { appleTeamId?: string; androidFingerprints: string[] };
  limits: AdjustableLimits;
};

const Text = z.string();

const wholeNumber = (min: number, max: number): z.ZodType<number, string> => {
  const error = `must be a whole number from ${min} to ${max}`;
  return Text.transform(Number).pipe(z.int(error).min(min, error).max(max, error));
};

const url = (protocol: RegExp, example: string): z.ZodType<string, string> =>
  Text.refine((value) => protocol.test(value) && URL.canParse(value), {
    error: `must be a URL, like ${example}`,
    abort: true,
  });

const listOf = (item: z.ZodType<string, string>): z.ZodType<string[], string> =>
  Text.transform((value) => value.split(/[\s,]+/).filter(Boolean)).pipe(z.array(item));

const SiteUrl = url(/^https?:\/\//i, "https://tackwall.example")
  .transform((value) => new URL(value))
  .refine(({ href, origin }) => href === `${origin}/`, "must have nothing after its host and port")
  .transform(({ origin }) => origin);

// pg takes URLs that the standard doesn't, such as one with a user and a socket in place of a host.
const DatabaseUrl = Text.regex(
  /^postgres(?:ql)?:\/\//,
  "must be a URL, like postgres://user:password@host/tackwall",
);

const Email = Text.regex(/^[^\s@,<>]+@[^\s@,<>]+$/, "must be an e-mail address");

const Sender = Text.transform((value) => {
  const [sender, ...others] = addressparser(value, { flatten: true });
  return {
    name: sender?.name || "Tackwall",
    address: others.length ? "" : (sender?.address ?? ""),
  };
}).pipe(z.object({ name: Text, address: Email }));

const ProxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(["loopback", "uniquelocal"]),
]);

const Proxies = z.union(
  [wholeNumber(0, 16), listOf(ProxyAddress)],
  "must be the number of proxies in front of the server, or their addresses",
);

const isP256Key = (pem: string): boolean => {
  try {
    return createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === "prime256v1";
  } catch {
    return false;
  }
};

// Many hosts keep a variable on one line, so its line breaks may be written as \n.
const AppleKey = Text.transform((value) => value.replaceAll("\\n", "\n")).refine(
  isP256Key,
  "must be the text of Apple's .p8 key file",
);

const Fingerprint = Text.toUpperCase().regex(
  /^[0-9A-F]{2}(?::[0-9A-F]{2}){31}$/,
  "must list SHA-256 fingerprints, like AA:BB:…",
);

const readStorage = ({ read, isAnySet }: EnvironmentReader): StorageSettings => {
  if (!isAnySet("S3_BUCKET", "S3_ENDPOINT")) {
    return { kind: "folder", dir: read("MEDIA_DIR", z.string("or S3_BUCKET is missing")) };
  }
  read("MEDIA_DIR", z.undefined("can't be set together with S3_BUCKET"));
  const Credential = isAnySet("S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY") ? Text : Text.optional();
  const endpoint = read("S3_ENDPOINT", url(/^https?:\/\//i, "https://s3.example").optional());
  return {
    kind: "s3",
    bucket: read("S3_BUCKET", Text),
    region: read("S3_REGION", Text.default("us-east-1")),
    endpoint,
    accessKeyId: read("S3_ACCESS_KEY_ID", Credential),
    secretAccessKey: read("S3_SECRET_ACCESS_KEY", Credential),
    isPathStyle: read("S3_PATH_STYLE", z.stringbool("must be true or false").default(!!endpoint)),
  };
};

const readProviders = ({ read, isAnySet }: EnvironmentReader): Settings["providers"] => {
  const app = (prefix: string): ProviderApp => ({
    clientId: read(`${prefix}_CLIENT_ID`, Text),
    baseUrl: read(`${prefix}_BASE_URL`, url(/^https?:\/\//i, "https://id.example").optional()),
  });
  const client = (prefix: string): OAuthClient | undefined =>
    isAnySet(`${prefix}_CLIENT_ID`, `${prefix}_CLIENT_SECRET`)
      ? { ...app(prefix), clientSecret: read(`${prefix}_CLIENT_SECRET`, Text) }
      : undefined;
  return {
    google: client("GOOGLE"),
    github: client("GITHUB"),
    apple: isAnySet("APPLE_CLIENT_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY")
      ? {
          ...app("APPLE"),
          teamId: read("APPLE_TEAM_ID", Text),
          keyId: read("APPLE_KEY_ID", Text),
          privateKey: read("APPLE_PRIVATE_KEY", AppleKey),
        }
      : undefined,
  };
};

/** `maxPageSize` is set by `LIMIT_MAX_PAGE_SIZE`. */
export const limitVariable = (limit: string): string =>
  `LIMIT_${limit.replace(/[A-Z]/g, "_$&").toUpperCase()}`;

const readLimits = ({ read }: EnvironmentReader): AdjustableLimits =>
  Object.fromEntries(
    Object.entries(DEFAULT_LIMITS).map(([limit, standard]) => [
      limit,
      read(limitVariable(limit), wholeNumber(1, 1e12).default(standard)),
    ]),
  ) as AdjustableLimits;

/** Throws one error that names every missing or wrong setting. */
export const readSettings = (environment: Environment): Settings =>
  readEnvironment(environment, (reader) => {
    const { read } = reader;
    const siteUrl = read("SITE_URL", SiteUrl);
    const mailFrom = read("MAIL_FROM", Sender);
    return {
      siteUrl,
      host: read("HOST", Text.default("127.0.0.1")),
      port: read("PORT", wholeNumber(0, 65_535).default(4000)),
      databaseUrl: read("DATABASE_URL", DatabaseUrl),
      databasePoolSize: read("DATABASE_POOL_SIZE", wholeNumber(1, 1000).default(10)),
      smtpUrl: read("SMTP_URL", url(/^smtps?:\/\/[^/]/, "smtp://user:password@host:587")),
      mailFrom,
      authSecret: read("AUTH_SECRET", Text.min(32, "must be at least 32 characters")),
      storage: readStorage(reader),
      trustProxy: read("TRUST_PROXY", Proxies.default(0)),
      logLevel: read(
        "LOG_LEVEL",
        z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).default("info"),
      ),
      operator: {
        name: read("OPERATOR_NAME", Text.default("Tackwall")),
        address: read("OPERATOR_ADDRESS", Text.optional()),
        email: read("OPERATOR_EMAIL", Email.optional()) ?? mailFrom?.address,
      },
      providers: readProviders(reader),
      extraRedirectUris: read(
        "AUTH_REDIRECT_URIS",
        listOf(url(/^[^?#]+$/, "myapp://auth/return")).default([]),
      ),
      appLinks: {
        appleTeamId: read(
          "APPLE_TEAM_ID",
          Text.regex(/^[0-9A-Z]{10}$/, "must be 10 capitals and digits").optional(),
        ),
        androidFingerprints: read("ANDROID_CERT_FINGERPRINTS", listOf(Fingerprint).default([])),
      },
      limits: readLimits(reader),
    };
  });
