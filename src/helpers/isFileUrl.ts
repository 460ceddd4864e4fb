/** True for the URL of a file that another app hands over, as opposed to a deep link. */
export const isFileUrl = (url: string): boolean => /^(content|file):/i.test(url);
