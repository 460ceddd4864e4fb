import { create } from 'zustand';

import type { CellPosition } from '@/workbook/range';

import { resetOnSessionChange } from './sessionScope';

/** The text that is being typed for one cell. */
export interface CellInput {
  sheetId: string;
  position: CellPosition;
  /** The text that needs no command, because the cell already holds it. */
  committedText: string;
  text: string;
  /** Why `text` could not be committed, in the user's words. */
  errorMessage: string | null;
}

interface EditorStore {
  /** Null unless the user is typing. Typing and Find exclude each other. */
  cellInput: CellInput | null;
  /** The text of the reference box while Find is open, or else null. */
  findQuery: string | null;
  /** The protections for which the user chose "Edit anyway". */
  overriddenProtectionKeys: readonly string[];
  startCellInput: (sheetId: string, position: CellPosition, text: string) => void;
  setInputText: (text: string) => void;
  setInputError: (errorMessage: string) => void;
  markInputCommitted: (text: string) => void;
  endCellInput: () => void;
  setFindQuery: (findQuery: string) => void;
  closeFind: () => void;
  overrideProtection: (protectionKey: string) => void;
}

export const useEditorStore = create<EditorStore>()((set, get) => {
  const updateCellInput = (changes: Partial<CellInput>): void =>
    set(({ cellInput }) => ({ cellInput: cellInput && { ...cellInput, ...changes } }));

  return {
    cellInput: null,
    findQuery: null,
    overriddenProtectionKeys: [],
    startCellInput: (sheetId, position, text) =>
      set({
        cellInput: { sheetId, position, committedText: text, text, errorMessage: null },
        findQuery: null,
      }),
    setInputText: (text) => updateCellInput({ text, errorMessage: null }),
    setInputError: (errorMessage) => updateCellInput({ errorMessage }),
    markInputCommitted: (text) =>
      updateCellInput({ committedText: text, text, errorMessage: null }),
    endCellInput: () => set({ cellInput: null }),
    setFindQuery: (findQuery) => set({ findQuery }),
    closeFind: () => set({ findQuery: null }),
    overrideProtection: (protectionKey) =>
      set({ overriddenProtectionKeys: [...get().overriddenProtectionKeys, protectionKey] }),
  };
});

resetOnSessionChange(useEditorStore);

export const selectIsTyping = ({ cellInput }: EditorStore): boolean => cellInput !== null;

export const selectIsFinding = ({ findQuery }: EditorStore): boolean => findQuery !== null;

export const selectHasUncommittedText = ({ cellInput }: EditorStore): boolean =>
  cellInput !== null && cellInput.text !== cellInput.committedText;
