/** What one update of the scene may do. Each function receives how much it has done so far. */
export interface FrameBudget {
  canParseRow: (parsedRowCount: number) => boolean;
  canCreateViews: (createdViewCount: number) => boolean;
}

/** Both times count from the start of the update, so a slow parse leaves time for one tile only. */
interface FrameLimits {
  /** A limit in time, because a row can have one cell or thousands. */
  parseBudgetMs: number;
  /** Mounting and painting a tile takes about six times as long as laying it out. */
  layoutBudgetMs: number;
  maxViewCount: number;
}

/** Enough for a whole screen of most sheets, so that one appears at once. */
export const FULL_SCREEN_LIMITS: FrameLimits = {
  parseBudgetMs: 30,
  layoutBudgetMs: 16,
  maxViewCount: 260,
};

/** One tile that is full of text, or a few sparse ones. */
export const SCROLLING_LIMITS: FrameLimits = {
  parseBudgetMs: 6,
  layoutBudgetMs: 1,
  maxViewCount: 16,
};

/** The first row and tile are always within the budget, so that a slow device also makes progress. */
export const startFrameBudget = (limits: FrameLimits): FrameBudget => {
  const startMs = performance.now();
  const isWithin = (budgetMs: number): boolean => performance.now() - startMs < budgetMs;
  return {
    canParseRow: (rowCount) => rowCount === 0 || isWithin(limits.parseBudgetMs),
    canCreateViews: (viewCount) =>
      viewCount === 0 || (viewCount < limits.maxViewCount && isWithin(limits.layoutBudgetMs)),
  };
};
