import { SCROLLING_LIMITS, startFrameBudget } from './frameBudget';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('allows any number of rows within parseBudgetMs', () => {
  expect(startFrameBudget(SCROLLING_LIMITS).canParseRow(1000)).toBe(true);
});

it('allows only the first row after parseBudgetMs', () => {
  const { canParseRow } = startFrameBudget(SCROLLING_LIMITS);
  jest.advanceTimersByTime(SCROLLING_LIMITS.parseBudgetMs);
  expect([0, 1].map(canParseRow)).toEqual([true, false]);
});

it('allows only the first tile after layoutBudgetMs', () => {
  const { canCreateViews } = startFrameBudget(SCROLLING_LIMITS);
  jest.advanceTimersByTime(SCROLLING_LIMITS.layoutBudgetMs);
  expect([0, 1].map(canCreateViews)).toEqual([true, false]);
});

it('allows no tile after maxViewCount views', () => {
  const { canCreateViews } = startFrameBudget(SCROLLING_LIMITS);
  expect(canCreateViews(SCROLLING_LIMITS.maxViewCount)).toBe(false);
});
