import { INVALID_TICKET } from '@tracker/core/api/account';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { ServerContext } from '../context.ts';
import { HttpError } from '../http/errors.ts';
import type { Session } from '../sessions/tokens.ts';
import type { Proof } from './proofs.ts';

const ALGORITHM = 'HS256';
const AUDIENCE = 'sign-in';
const TICKET_LIFETIME_MS = 1_800_000;

type TicketContext = Pick<ServerContext, 'config' | 'services'>;

export function createInvalidTicketError(): HttpError {
  return new HttpError(403, INVALID_TICKET, 'ticket is expired, withdrawn or from another device');
}

/** The subject is the credential, which survives the merge, so that a retry is still accepted. */
export function signTicket({ config, services }: TicketContext, session: Session, proof: Proof) {
  return new SignJWT({ proof })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(session.credentialId)
    .setAudience(AUDIENCE)
    .setExpirationTime(new Date(services.getTime() + TICKET_LIFETIME_MS))
    .sign(Buffer.from(config.SESSION_SIGNING_KEY));
}

export async function verifyTicket(
  { config, services }: TicketContext,
  session: Session,
  ticket: string,
): Promise<Proof> {
  const key = Buffer.from(config.SESSION_SIGNING_KEY);
  const { payload } = await jwtVerify<{ proof: Proof }>(ticket, key, {
    algorithms: [ALGORITHM],
    audience: AUDIENCE,
    subject: session.credentialId,
    currentDate: new Date(services.getTime()),
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? createInvalidTicketError() : error;
  });
  return payload.proof;
}
