import type { DocumentAccess } from '@/services/documents';

export const FAULT_INJECTION_KEY = 'cellshot.faults';

/**
 * Makes the fake services behave like a phone on which something is wrong. A change applies at once:
 * `localStorage['cellshot.faults'] = '{ "isStorageFull": true }'`.
 */
export interface FaultInjectionOptions {
  camera?: 'denied' | 'unavailable' | 'starting' | 'captureFails';
  /** The `access` of a picked document. With `needsDirectory` the picker returns a copy, as on iOS. */
  documentAccess?: DocumentAccess;
  /** Every write fails with ENOSPC. */
  isStorageFull?: boolean;
  /**
   * How a write to a user's non-empty file fails: `readOnly` rejects before it changes anything;
   * `partialWrite` rejects after half of the bytes; `hang` stops there and never settles.
   */
  overwriteFailure?: 'readOnly' | 'partialWrite' | 'hang';
  /** Picked documents, which are under `Downloads/`, are reported as `inaccessible`. */
  isGrantLost?: boolean;
  /** Picked documents hash as if another app had changed them. */
  isOriginalChanged?: boolean;
  /** Added to each read and write. */
  fileDelayMs?: number;
  /** What the directory picker returns, or null to cancel it. The default is `Downloads`. */
  pickedDirectory?: string | null;
}

export const getFaultInjectionOptions = (): FaultInjectionOptions =>
  JSON.parse(localStorage.getItem(FAULT_INJECTION_KEY) ?? '{}') as FaultInjectionOptions;
