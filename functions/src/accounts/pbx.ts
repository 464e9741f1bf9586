import { FieldValue } from 'firebase-admin/firestore';
import type { Admin } from '@schemas/company';
import type { PbxSettings } from '@schemas/sip-account';
import { checkCertificates } from '../core/certificates';
import { collection, one } from '../core/documents';
import { newSecret, sha256 } from '../core/secrets';
import { inCompany, type Directory } from './accounts';
import { audit, changedFields } from './audit';

export async function savePbx({ db }: Directory, admin: Admin, pbx: PbxSettings): Promise<void> {
  if (pbx.caCertificate) checkCertificates(pbx.caCertificate);
  await inCompany(db, admin, async ({ tx, companyId }) => {
    const company = collection(db, 'companies').doc(companyId);
    const fields = changedFields(one(await tx.get(company))?.pbx ?? {}, pbx);
    if (fields.length === 0) return;
    const staff = await tx.get(collection(db, 'users').where('companyId', '==', companyId));

    tx.update(company, { pbx });
    for (const { ref } of staff.docs) tx.update(ref, { lineRevision: FieldValue.increment(1) });
    audit(db, tx, admin, 'pbx.changed', { fields });
  });
}

export async function issuePbxSecret({ db }: Directory, admin: Admin): Promise<{ secret: string }> {
  const secret = newSecret();
  const company = collection(db, 'companies').doc(admin.companyId);
  const batch = db.batch().update(company, { pbxSecretHash: sha256(secret) });
  audit(db, batch, admin, 'pbx.secretIssued');
  await batch.commit();
  return { secret };
}
