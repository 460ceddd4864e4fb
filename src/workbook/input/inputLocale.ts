export interface InputLocale {
  /** A BCP 47 tag, such as `de-DE`. */
  languageTag: string;
  decimalSeparator: string;
  groupSeparator: string;
}
