/** The namespace URIs of one conformance class. A package must not mix the two classes. */
export interface Namespaces {
  spreadsheet: string;
  /** Also the base of the `Type` URIs of relationships. */
  relationships: string;
  drawing: string;
  spreadsheetDrawing: string;
}

const createNamespaces = (getBaseUri: (language: string) => string): Namespaces => ({
  spreadsheet: `${getBaseUri('spreadsheetml')}/main`,
  relationships: `${getBaseUri('officeDocument')}/relationships`,
  drawing: `${getBaseUri('drawingml')}/main`,
  spreadsheetDrawing: `${getBaseUri('drawingml')}/spreadsheetDrawing`,
});

const TRANSITIONAL_NAMESPACES = createNamespaces(
  (language) => `http://schemas.openxmlformats.org/${language}/2006`,
);

export const STRICT_NAMESPACES = createNamespaces(
  (language) => `http://purl.oclc.org/ooxml/${language}`,
);

export const detectNamespaces = (workbookStartTag: string): Namespaces =>
  workbookStartTag.includes(STRICT_NAMESPACES.spreadsheet)
    ? STRICT_NAMESPACES
    : TRANSITIONAL_NAMESPACES;
