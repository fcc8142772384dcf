import { createPrivateKey } from 'node:crypto';
import { SignJWT, type JWTPayload } from 'jose';

/** Signs a short-lived JWT for Apple or Google. It uses the system time, because the recipient checks it. */
export function signServiceToken(claims: JWTPayload, privateKeyPem: string, keyId?: string): Promise<string> {
  const privateKey = createPrivateKey(privateKeyPem);
  const algorithm = privateKey.asymmetricKeyType === 'ec' ? 'ES256' : 'RS256';
  return new SignJWT(claims)
    .setProtectedHeader({ alg: algorithm, kid: keyId, typ: 'JWT' })
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(privateKey);
}
