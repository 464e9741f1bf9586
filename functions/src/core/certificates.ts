import { X509Certificate } from 'node:crypto';
import { certificatesIn } from '@schemas/pbx-settings';
import { refuse } from './refuse';

/** A damaged certificate would take down every line of the company, or its mail. */
export function checkCertificates(pem: string): void {
  try {
    for (const certificate of certificatesIn(pem)) new X509Certificate(certificate);
  } catch {
    throw refuse('certificate', 'caCertificate');
  }
}
