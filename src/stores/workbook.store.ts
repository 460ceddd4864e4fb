import { create } from 'zustand';

import type { DocumentReference } from '@/services/documents';
import { EMPTY_HISTORY, type History } from '@/workbook/history';
import {
  findSheet,
  getSheet,
  getVisibleSheets,
  type Sheet,
  type Workbook,
} from '@/workbook/workbook';

/** The file that Overwrite writes to. Each save updates it. */
export interface SaveTarget extends DocumentReference {
  /** The hash of the file when it was opened or last saved. */
  expectedHash: string;
}

/** An open workbook. */
export interface Session {
  /** Names the draft directory, which holds the base package, the journal and the photos. */
  draftId: string;
  workbook: Workbook;
  /** The active sheet may still be loading. */
  activeSheetId: string;
  history: History;
  /** The `History.revision` that `saveTarget` holds, or null for a restored draft with unsaved edits. */
  savedRevision: number | null;
  /** The workbook that `saveTarget` holds. */
  savedWorkbook: Workbook;
  saveTarget: SaveTarget;
  hasBeenSaved: boolean;
}

export type InitialSession = Omit<Session, 'history'>;

interface WorkbookStore {
  session: Session | null;
  openSession: (session: InitialSession) => void;
  closeSession: () => void;
  activateSheet: (sheetId: string) => void;
  commitChange: (workbook: Workbook, history: History) => void;
  markSaved: (saveTarget: SaveTarget, savedRevision: number) => void;
}

const requireSession = (session: Session | null): Session => {
  if (!session) throw new Error('session is null: no workbook is open');
  return session;
};

/** Keeps the active sheet if `workbook` still has it, or else takes the tab at the same index. */
const resolveActiveSheetId = (session: Session, workbook: Workbook): string => {
  const { activeSheetId } = session;
  if (findSheet(workbook, activeSheetId)) return activeSheetId;
  const tabIndex = getVisibleSheets(session.workbook).findIndex(({ id }) => id === activeSheetId);
  const visibleSheets = getVisibleSheets(workbook);
  const sheet = visibleSheets[tabIndex] ?? visibleSheets.at(-1);
  if (!sheet) throw new Error('workbook has no visible sheet');
  return sheet.id;
};

export const useWorkbookStore = create<WorkbookStore>()((set, get) => {
  const updateSession = (changes: Partial<Session>): void =>
    set({ session: { ...requireSession(get().session), ...changes } });

  return {
    session: null,
    openSession: (session) => set({ session: { ...session, history: EMPTY_HISTORY } }),
    closeSession: () => set({ session: null }),
    activateSheet: (activeSheetId) => updateSession({ activeSheetId }),
    commitChange: (workbook, history) => {
      const activeSheetId = resolveActiveSheetId(requireSession(get().session), workbook);
      updateSession({ workbook, history, activeSheetId });
    },
    markSaved: (saveTarget, savedRevision) => {
      const savedWorkbook = requireSession(get().session).workbook;
      updateSession({ saveTarget, savedRevision, savedWorkbook, hasBeenSaved: true });
    },
  };
});

export const selectActiveSheet = (session: Session): Sheet =>
  getSheet(session.workbook, session.activeSheetId);

export const selectIsDirty = (session: Session): boolean =>
  session.history.revision !== session.savedRevision;

/** For actions. Throws when no workbook is open. */
export const getSession = (): Session => requireSession(useWorkbookStore.getState().session);

export const getActiveSheet = (): Sheet => selectActiveSheet(getSession());

/** For components under the workbook layout, which mounts them only while a workbook is open. */
export const useSession = <Selected>(selector: (session: Session) => Selected): Selected =>
  useWorkbookStore(({ session }) => selector(requireSession(session)));
