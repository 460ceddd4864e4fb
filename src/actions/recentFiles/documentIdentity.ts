import type { DocumentReference } from '@/services/documents';

const isKeptCopy = ({ access }: DocumentReference): boolean =>
  access !== 'writable' && access !== 'readOnly';

/** A kept copy does not know the URI of its original, so copies of one kind are compared by name. */
export const isSameDocument = (first: DocumentReference, second: DocumentReference): boolean =>
  first.uri === second.uri ||
  (isKeptCopy(first) && first.access === second.access && first.displayName === second.displayName);
