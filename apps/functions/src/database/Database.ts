import {
  GrpcStatus,
  type CollectionReference,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import type {
  AccountDocument,
  CardLinkDocument,
  CycleFeedbackDocument,
  LedgerDocument,
  PaymentDocument,
  RemovedCardDocument,
  TapDocument,
  UserDocument,
} from './documents';

/** Written to every document. Code never reads, and so never overwrites, another version. */
const FORMAT_VERSION = 1;

/** Twenty concurrent writers of one document can exhaust the default of 5. */
const MAX_TRANSACTION_ATTEMPTS = 10;

/**
 * When contention aborts a read, the gRPC client can resend it under the closed transaction's id.
 * The SDK does not retry the INVALID_ARGUMENT that follows, so this restores the ABORTED code.
 */
function restoreAbortedCode(error: unknown): never {
  const isAborted =
    error instanceof Error &&
    error.message.startsWith('3 INVALID_ARGUMENT: Transaction is invalid');
  throw isAborted ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

export function createDatabase(firestore: Firestore) {
  function getCollection<T extends object>(path: string): CollectionReference<T> {
    return firestore.collection(path).withConverter<T>({
      toFirestore: (document: object) => ({ ...document, formatVersion: FORMAT_VERSION }),
      fromFirestore: (snapshot) => {
        const { formatVersion, ...document } = snapshot.data();
        if (formatVersion !== FORMAT_VERSION) {
          throw new Error(
            `${snapshot.ref.path} has formatVersion ${formatVersion}, expected ${FORMAT_VERSION}`,
          );
        }
        return document as T;
      },
    });
  }

  return {
    users: getCollection<UserDocument>('users'),
    accounts: getCollection<AccountDocument>('accounts'),
    ledgers: getCollection<LedgerDocument>('ledgers'),
    removedCards: getCollection<RemovedCardDocument>('removedCards'),
    payments: getCollection<PaymentDocument>('payments'),
    cardLinks: getCollection<CardLinkDocument>('cardLinks'),
    cycleFeedback: getCollection<CycleFeedbackDocument>('cycleFeedback'),
    getTaps: (ledgerId: string) => getCollection<TapDocument>(`ledgers/${ledgerId}/taps`),
    createBatch: () => firestore.batch(),
    runTransaction: <T>(updateDocuments: (transaction: Transaction) => Promise<T>) =>
      firestore.runTransaction(
        (transaction) => updateDocuments(transaction).catch(restoreAbortedCode),
        {
          maxAttempts: MAX_TRANSACTION_ATTEMPTS,
        },
      ),
  };
}

export type Database = ReturnType<typeof createDatabase>;

/** Returns the data of a document that another one refers to, and that therefore must exist. */
export function getDocument<T>(snapshot: DocumentSnapshot<T>): T {
  const document = snapshot.data();
  if (document === undefined) {
    throw new Error(`document ${snapshot.ref.path} does not exist`);
  }
  return document;
}
