import { readFileSync } from 'node:fs';
import { DEMO_PROJECT, urlOf } from '../../dev/stack/addresses';
import { testPorts } from './stack';

/** Ids and states are only ever compared for equality, which Firestore serves with no index. */
const EQUALITY_ONLY = /Id$|^(kind|status|type|active|extension|username|numberKey|muteUnattended)$/;

const spell = ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`;

/** The fields before the last are filters, and may stand in any order. */
function identity({ collectionGroup, fields }) {
  const spelled = fields.map(spell);
  return [collectionGroup, spelled.pop(), ...spelled.sort()].join();
}

/** The composite indexes that the queries run so far would need in production. */
export async function neededIndexes() {
  const project = `projects/${DEMO_PROJECT.projectId}`;
  const usage = `${project}:indexUsage?database=${project}/databases/(default)`;
  const response = await fetch(`${urlOf(testPorts().firestore)}/emulator/v1/${usage}`);
  if (!response.ok) throw new Error(`The emulator does not tell index usage: ${response.status}`);
  const { reports = [] } = await response.json();
  return reports
    .map(({ index }) => ({
      collectionGroup: index.name.split('/').at(-3),
      queryScope: index.queryScope,
      fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }))
    .filter(({ fields }) => {
      const last = fields.at(-1);
      return last.order === 'DESCENDING' || (last.order && !EQUALITY_ONLY.test(last.fieldPath));
    });
}

/** The emulator runs any query. This returns the entries that firestore.indexes.json lacks. */
export async function missingIndexes() {
  const declared = JSON.parse(readFileSync('firestore.indexes.json', 'utf8')).indexes.map(identity);
  return (await neededIndexes())
    .filter((index) => !declared.includes(identity(index)))
    .map((index) => JSON.stringify(index));
}
