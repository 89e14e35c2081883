import { Explained } from '../api/errors';
import { watchedFetch } from '../api/fetch';
import { SERVER_URL } from '../api/server-url';
import { beginSession, currentToken } from './session';

const FRIENDLY: Record<string, string> = {
  INVALID_OTP: 'That code is wrong. Check it, or send a new one.',
  OTP_EXPIRED: 'That code has expired. Send a new one.',
  TOO_MANY_ATTEMPTS: 'Too many wrong tries. Send a new code.',
  PASSKEY_NOT_FOUND: 'That passkey is not registered here. Sign in with a code.',
};

/** Calls one of better-auth's routes: a POST if there is a body. It keeps any token it is given. */
export async function callAuth<Result>(
  path: string,
  body?: object,
  token?: string,
): Promise<Result> {
  const bearer = token ?? (await currentToken());
  const response = await watchedFetch(`${SERVER_URL}/api/auth/${path}`, {
    method: body ? 'POST' : 'GET',
    // A passkey's challenge travels in a cookie.
    credentials: 'include',
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(bearer && { authorization: `Bearer ${bearer}` }),
    },
    body: JSON.stringify(body),
  });
  const json = await response.json();
  if (!response.ok)
    throw new Explained(FRIENDLY[json.code] ?? json.message, json.code ?? 'REFUSED');
  const issued = response.headers.get('set-auth-token');
  if (issued && issued !== bearer) await beginSession(issued);
  return json;
}

export const requestCode = (email: string) =>
  callAuth('email-otp/send-verification-otp', { email, type: 'sign-in' });

export const signInWithCode = (email: string, otp: string) =>
  callAuth('sign-in/email-otp', { email, otp });
