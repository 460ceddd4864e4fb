export const removeXlsxExtension = (fileName: string): string => fileName.replace(/\.xlsx$/i, '');
