export type SheetNameErrorCode =
  | 'sheetNameEmpty'
  | 'sheetNameTooLong'
  | 'sheetNameInvalidCharacter'
  | 'sheetNameApostrophe'
  | 'sheetNameReserved'
  | 'sheetNameDuplicate';

export type CommandErrorCode =
  | 'tooManyCells'
  | 'textTooLong'
  | 'invalidDate'
  | 'invalidTime'
  | 'tableHeader'
  | 'partialArray'
  | 'pivotTable'
  | 'mergeInTable'
  | 'partialMerge'
  | 'rowLimit'
  | 'columnLimit'
  | 'columnWidthOutOfRange'
  | 'rowHeightOutOfRange'
  | 'customSizeOutOfRange'
  | 'fileTooLarge'
  | 'groupedPicture'
  | 'noAdjacentSheet'
  | 'lastVisibleSheet'
  | SheetNameErrorCode;

/** A command was rejected and changed nothing. The UI derives its message from `code`. */
export class CommandError extends Error {
  readonly code: CommandErrorCode;
  /** For `invalidDate` and `invalidTime`, valid input in the user's locale. */
  readonly example: string | undefined;

  constructor(code: CommandErrorCode, message: string, example?: string) {
    super(message);
    this.name = 'CommandError';
    this.code = code;
    this.example = example;
  }
}
