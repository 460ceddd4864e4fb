import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';

import { getFirstCell } from '@/workbook/range';
import { formatCellReference } from '@/workbook/reference';
import type { CellComment } from '@/workbook/source';

import { getRefAttribute } from './ranges';
import { readRelatedParts, type Relationship } from './relationships';
import { parseRichText } from './richText';
import type { SharedParts } from './sharedParts';
import type { StyleSheet } from './styles/styleSheet';
import { decodeXstring } from './xml/escape';
import {
  findChild,
  findChildren,
  getAttribute,
  getNumberAttribute,
  getText,
  type OptionalElement,
} from './xml/query';

const createComment = (element: OptionalElement, author = '', text: string): CellComment[] => {
  const range = getRefAttribute(element);
  return range ? [{ ...getFirstCell(range), author, text }] : [];
};

const parseNotes = (comments: OptionalElement, styles: StyleSheet): CellComment[] => {
  const authors = findChildren(findChild(comments, 'authors'), 'author').map(getText);
  return findChildren(findChild(comments, 'commentList'), 'comment').flatMap((comment) => {
    const author = authors[getNumberAttribute(comment, 'authorId') ?? -1];
    return createComment(comment, author, parseRichText(findChild(comment, 'text'), styles).value);
  });
};

/** Makes one comment of each thread, with a line for each reply. */
const parseThreads = (comments: OptionalElement, personList: OptionalElement): CellComment[] => {
  const getAuthor = (comment: OptionalElement): string => {
    const person = findChildren(personList, 'person').find(
      (candidate) => getAttribute(candidate, 'id') === getAttribute(comment, 'personId'),
    );
    return getAttribute(person, 'displayName') ?? '';
  };
  const getBody = (comment: OptionalElement): string =>
    decodeXstring(getText(findChild(comment, 'text')));
  const threads = groupBy(findChildren(comments, 'threadedComment'), 'attributes.ref');
  return Object.values(threads).flatMap(([first, ...replies]) => {
    const replyLines = replies.map((reply) =>
      [getAuthor(reply), getBody(reply)].filter(Boolean).join(': '),
    );
    return createComment(first, getAuthor(first), [getBody(first), ...replyLines].join('\n'));
  });
};

/** `relationships` are those of a sheet part. */
export const readComments = async (
  { zipPackage, workbookRelationships, styles }: SharedParts,
  relationships: readonly Relationship[],
): Promise<CellComment[]> => {
  const [notes] = await readRelatedParts(zipPackage, relationships, 'comments');
  const [threads] = await readRelatedParts(zipPackage, relationships, 'threadedComment');
  const [persons] = threads
    ? await readRelatedParts(zipPackage, workbookRelationships, 'person')
    : [];
  // Excel also writes each thread as a note for older programs, which the thread replaces.
  const comments = [...parseThreads(threads, persons), ...parseNotes(notes, styles)];
  return uniqBy(comments, formatCellReference);
};
