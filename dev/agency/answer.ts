import { lookUp } from './look-up';
import { refusalBody } from './refusal';
import type { LoggedRequest, Reply } from './stand-in';
import { ENVELOPES, type Feed } from './wire';

export interface Answer {
  readonly status: number;
  readonly body: string;
}

/** Fills in whatever the reply leaves open with what the agency would say. */
export function answer(
  feed: Feed,
  request: LoggedRequest,
  { status = 200, text, json, empty }: Reply
): Answer {
  const { endpoint } = request;
  const send = (body: unknown, code = status): Answer => ({
    status: code,
    body: JSON.stringify(body),
  });
  const refuse = (code: number): Answer =>
    send(refusalBody(code, endpoint), code);

  if (text !== undefined) return { status, body: text };
  if (json !== undefined) return send(json);
  if (status >= 400) return refuse(status);
  if (endpoint === null) return refuse(404);
  const found = lookUp(feed, endpoint, request);
  if (empty) return send({ ...found, [ENVELOPES[endpoint]]: [] });
  return found ? send(found) : refuse(400);
}
