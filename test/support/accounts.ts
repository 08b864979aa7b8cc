import { PROJECT_ID } from '../../dev/addresses';
import { local } from '../../dev/stack/local';

/** A request to the Auth emulator, such as anyone with the app's public key can make. */
export async function accountRequest(method: string, body: object) {
  const url = `${local.authUrl}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=local`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return { ok: response.ok, ...((await response.json()) as { localId?: string }) };
}

/** The link in the latest set-password email that Firebase would have sent to an address. */
export async function passwordLinkFor(email: string) {
  const response = await fetch(`${local.authUrl}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  const { oobCodes } = (await response.json()) as {
    oobCodes: { email: string; oobLink: string }[];
  };
  return oobCodes.findLast((code) => code.email === email)?.oobLink;
}

/** Does what Firebase's own page behind a set-password link does. */
export async function setPasswordAt(link: string | undefined, newPassword: string) {
  const oobCode = link && new URL(link).searchParams.get('oobCode');
  const { ok } = await accountRequest('resetPassword', { oobCode, newPassword });
  if (!ok) throw new Error(`No password could be set at ${link}`);
}
