import { generateKeyPairSync } from 'node:crypto';
import { isEqual, pick } from 'es-toolkit';
import { jwtVerify } from 'jose';

/** A key such as Apple (`ec`) and Google (`rsa`) issue to a server. */
export function createServiceKey(keyType: 'ec' | 'rsa', keyId?: string) {
  const { privateKey, publicKey } =
    keyType === 'ec'
      ? generateKeyPairSync('ec', { namedCurve: 'P-256' })
      : generateKeyPairSync('rsa', { modulusLength: 2048 });

  return {
    privateKeyPem: privateKey.export({ type: 'pkcs8', format: 'pem' }) as string,
    async isValidToken(token: string, expectedClaims: Record<string, string>) {
      const jwt = await jwtVerify(token, publicKey, { requiredClaims: ['iat', 'exp'] }).catch(() => null);
      if (!jwt || jwt.protectedHeader.kid !== keyId) return false;
      return isEqual(pick(jwt.payload, Object.keys(expectedClaims)), expectedClaims);
    },
  };
}
