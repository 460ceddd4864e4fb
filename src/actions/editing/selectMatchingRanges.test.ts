import {
  getSelectedReferences,
  getToastMessage,
  openForm,
  selectReferences,
} from '@test/editorSession';
import { readFixture } from '@test/fixtures';
import { openTestSession } from '@test/session';

import { selectMatchingRanges } from './selectMatchingRanges';

describe('selectMatchingRanges', () => {
  it('selects the six photo areas of the daily report', async () => {
    await openTestSession(readFixture('daily_report.xlsx'));
    selectReferences('A10');
    await selectMatchingRanges();
    expect(getSelectedReferences()).toEqual([
      'A10:L18',
      'N10:Y18',
      'A21:L29',
      'N21:Y29',
      'A32:L40',
      'N32:Y40',
    ]);
  });

  it('keeps a selection that the user made while it searched', async () => {
    await openTestSession(readFixture('daily_report.xlsx'));
    selectReferences('A10');
    const search = selectMatchingRanges();
    selectReferences('Z1');
    await search;
    expect(getSelectedReferences()).toEqual(['Z1']);
  });

  it('says so when no other cell matches', async () => {
    await openForm();
    selectReferences('B2');
    await selectMatchingRanges();
    expect(getToastMessage()).toMatch(/^No other empty cell is like this one/);
  });

  it('dismisses that message after a search that finds matches', async () => {
    await openTestSession(readFixture('daily_report.xlsx'));
    selectReferences('A1');
    await selectMatchingRanges();
    selectReferences('A10');
    await selectMatchingRanges();
    expect(getToastMessage()).toBeUndefined();
  });
});
