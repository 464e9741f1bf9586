import { DEMO_PROJECT, urlOf } from '../../dev/stack/addresses';
import { one } from '../../functions/src/core/documents';
import { testServer } from './company';
import { testPorts } from './stack';

/** A document's model as the server has it, or null. */
export const stored = async (collection: string, id: string): Promise<any> =>
  one(await testServer().db.collection(collection).doc(id).get());

/** The paths of the documents, in any collection at any depth, whose name or content has a text. */
export async function documentsHolding(...texts: string[]): Promise<string[]> {
  const database = `projects/${DEMO_PROJECT.projectId}/databases/(default)/documents`;
  const response = await fetch(`${urlOf(testPorts().firestore)}/v1/${database}:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return (await response.json())
    .filter(({ document }) => texts.some((text) => JSON.stringify(document).includes(text)))
    .map(({ document }) => document.name.slice(database.length + 1));
}
