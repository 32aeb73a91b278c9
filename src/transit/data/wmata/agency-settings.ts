import { err, ok, type Result } from 'neverthrow';

const AGENCY_URL = 'https://api.wmata.com';
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export interface AgencySettings {
  readonly baseUrl: string;
  readonly apiKey: string;
  readonly isDemo: boolean;
}

interface Input {
  readonly baseUrl?: string;
  readonly apiKey?: string;
  /** The dev server's host. Give it only in a development build. */
  readonly devHost?: string;
}

/** Checks the two build settings. An error is a message for whoever builds. */
export function readAgencySettings(
  input: Input
): Result<AgencySettings, string> {
  const apiKey = input.apiKey?.trim();
  if (!apiKey) {
    return err(
      'Set EXPO_PUBLIC_WMATA_API_KEY, in .env.local or the environment, to a key from developer.wmata.com.'
    );
  }
  const address = input.baseUrl?.trim() || AGENCY_URL;
  const url = URL.canParse(address) ? new URL(address) : undefined;
  const isLocal =
    url?.protocol === 'http:' &&
    (LOOPBACK.test(url.hostname) || url.hostname === input.devHost);
  if (!url || (url.protocol !== 'https:' && !isLocal)) {
    return err(
      `EXPO_PUBLIC_WMATA_BASE_URL must be an https address, or http on this machine, not "${address}".`
    );
  }
  // To a phone in development, "this machine" is the one with the dev server.
  const origin = isLocal
    ? url.origin.replace(url.hostname, input.devHost ?? url.hostname)
    : url.origin;
  const baseUrl = origin + url.pathname.replace(/\/+$/, '');
  return ok({ apiKey, baseUrl, isDemo: baseUrl !== AGENCY_URL });
}
