import { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

/** Calls observeCall(receiver, parameters, result) after each call of a prototype's method. */
function observeMethod({ prototype }, methodName, observeCall) {
  const originalMethod = prototype[methodName];
  jest.spyOn(prototype, methodName).mockImplementation(function (...parameters) {
    const result = originalMethod.apply(this, parameters);
    observeCall(this, parameters, result);
    return result;
  });
}

/** Counts document reads as Firestore bills them: an empty query result costs one. */
export function recordReads() {
  const recording = { readCount: 0 };
  const countReads = async (_receiver, _parameters, resultPromise) => {
    const result = await resultPromise;
    recording.readCount += Math.max(result.size ?? result.length ?? 1, 1);
  };
  observeMethod(DocumentReference, 'get', countReads);
  observeMethod(Query, 'get', countReads);
  observeMethod(Transaction, 'get', countReads);
  observeMethod(Transaction, 'getAll', countReads);
  return recording;
}

/** Collects the index that each executed multi-field query needs, in firestore.indexes.json's form. */
export function recordCompositeIndexes() {
  const indexes = [];
  const shapesByQuery = new WeakMap();
  const getShape = (query) => shapesByQuery.get(query) ?? { collectionGroup: query.id, orders: {} };

  for (const methodName of ['where', 'orderBy']) {
    observeMethod(Query, methodName, (query, [fieldPath, direction], nextQuery) => {
      const { collectionGroup, orders } = getShape(query);
      const order = direction === 'desc' ? 'DESCENDING' : 'ASCENDING';
      shapesByQuery.set(nextQuery, { collectionGroup, orders: { ...orders, [fieldPath]: order } });
    });
  }
  observeMethod(Query, 'limit', (query, _, nextQuery) =>
    shapesByQuery.set(nextQuery, getShape(query)),
  );

  const recordQuery = (query) => {
    const { collectionGroup, orders } = getShape(query);
    const fields = Object.entries(orders).map(([fieldPath, order]) => ({ fieldPath, order }));
    if (fields.length > 1) {
      indexes.push({ collectionGroup, queryScope: 'COLLECTION', fields });
    }
  };
  observeMethod(Query, 'get', recordQuery);
  observeMethod(Transaction, 'get', (_, [query]) => recordQuery(query));
  return indexes;
}
