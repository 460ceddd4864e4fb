/** The screen to show after an open action, or null when no workbook was opened. */
export type OpenOutcome = 'workbook' | 'camera' | 'preview' | null;
