import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { logError } from '../logError';

const PAGE_SIZE = 20;

/**
 * Processes every result of an ordered query, one page at a time. A failure is logged and does not
 * stop the other documents; the returned promise rejects at the end if there was one.
 */
export async function processDocuments<T>(
  query: Query<T>,
  processDocument: (snapshot: QueryDocumentSnapshot<T>) => Promise<void>,
): Promise<void> {
  let failureCount = 0;
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    await Promise.all(
      page.docs.map((snapshot) =>
        processDocument(snapshot).catch((error: unknown) => {
          failureCount += 1;
          logError(`processing of ${snapshot.ref.path} failed`, error);
        }),
      ),
    );
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
  if (failureCount > 0) {
    throw new Error(`processing failed for ${failureCount} documents`);
  }
}
