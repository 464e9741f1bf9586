import { generate } from 'selfsigned';
import { HOST } from '../stack/addresses';

export interface Certificate {
  key: string;
  cert: string;
}

/** A self-signed certificate for loopback that lives as long as one run. */
export async function newCertificate(): Promise<Certificate> {
  const { private: key, cert } = await generate(
    [{ name: 'commonName', value: 'Offhook stand-in' }],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [
        { name: 'basicConstraints', cA: true },
        { name: 'subjectAltName', altNames: [{ type: 7, ip: HOST }] },
      ],
    },
  );
  return { key, cert };
}
