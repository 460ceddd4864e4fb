import { forEachInBatches } from '@/helpers/forEachInBatches';
import { findDefinedName } from '@/workbook/formulas/originalNames';
import { translateFormula } from '@/workbook/formulas/translateFormula';
import type { DefinedName } from '@/workbook/source';
import type { Sheet, Workbook } from '@/workbook/workbook';

import { replaceTexts } from '../markup/elements';
import type { SheetPart } from '../sheet/SheetPart';

interface NameCopy {
  sheet: Sheet;
  /** A new workbook-wide name. Without it, the copy has the same name and is local to `sheet`. */
  name?: string;
}

/** The copies that each workbook-wide name needs. */
export type NameCopies = Map<DefinedName, NameCopy[]>;

/** The hidden names through which a `chartEx` part refers to its data. They cannot be local. */
const CHART_NAME_PATTERN = /^(_xlchart\.(?:v\d+\.)?)(\d+)$/;
const NAME_SEPARATOR_PATTERN = /[\s,;:()+\-*/^&=<>%{}]+/;

/** In a chart, `[0]!` precedes a workbook-wide name. */
export const WORKBOOK_NAME_PREFIX = '[0]!';

/** The workbook-wide names that refer to the source of `copy`, directly or through other names. */
const findReferringNames = async (workbook: Workbook, copy: Sheet): Promise<Set<DefinedName>> => {
  const referringNames = new Set<DefinedName>();
  const dependentsByWord = new Map<string, DefinedName[]>();
  await forEachInBatches(workbook.source.definedNames, (definedName) => {
    // A local name of the same spelling is copied instead: a sheet cannot have both.
    const visibleName = findDefinedName(workbook, definedName.name, copy.source.id);
    if (definedName.scopeSourceId !== null || visibleName !== definedName) return;
    const formula = { text: definedName.formula };
    if (translateFormula(workbook, copy, formula) !== translateFormula(workbook, null, formula)) {
      referringNames.add(definedName);
    }
    for (const word of formula.text.toLowerCase().split(NAME_SEPARATOR_PATTERN)) {
      const dependents = dependentsByWord.get(word) ?? [];
      dependents.push(definedName);
      dependentsByWord.set(word, dependents);
    }
  });
  // The loop also visits the names that it adds.
  for (const { name } of referringNames) {
    dependentsByWord.get(name.toLowerCase())?.forEach((dependent) => referringNames.add(dependent));
  }
  return referringNames;
};

const findLastChartNumber = (definedNames: readonly DefinedName[]): number =>
  definedNames.reduce(
    (lastNumber, { name }) => Math.max(lastNumber, Number(CHART_NAME_PATTERN.exec(name)?.[2] ?? 0)),
    0,
  );

/** Uses the source sheet's name, which `translateReferences` then turns into the copy's. */
const formatChartReference = ({ name }: DefinedName, nameCopy: NameCopy): string =>
  nameCopy.name ?? `'${nameCopy.sheet.source.name.replaceAll("'", "''")}'!${name}`;

/**
 * As in Excel, a copy gets its own version of each workbook-wide name that refers to its source.
 * This points the copies' charts at those versions, and returns them for `writeDefinedNames`.
 */
export const copyWorkbookNames = async (
  workbook: Workbook,
  sheetParts: readonly SheetPart[],
): Promise<NameCopies> => {
  const nameCopies: NameCopies = new Map();
  let lastChartNumber = findLastChartNumber(workbook.source.definedNames);
  for (const copy of sheetParts.filter(({ isCopy }) => isCopy)) {
    const chartReferences = new Map<string, string>();
    for (const definedName of await findReferringNames(workbook, copy.sheet)) {
      const chartPrefix = CHART_NAME_PATTERN.exec(definedName.name)?.[1];
      if (chartPrefix) lastChartNumber += 1;
      const nameCopy = { sheet: copy.sheet, name: chartPrefix && chartPrefix + lastChartNumber };
      nameCopies.set(definedName, [...(nameCopies.get(definedName) ?? []), nameCopy]);
      chartReferences.set(definedName.name, formatChartReference(definedName, nameCopy));
    }
    const mapFormula = (text: string): string =>
      chartReferences.get(text.replace(WORKBOOK_NAME_PREFIX, '')) ?? text;
    await copy.editOwnedParts(['chart', 'chartEx'], (xml) => replaceTexts(xml, 'n?f', mapFormula));
  }
  return nameCopies;
};
