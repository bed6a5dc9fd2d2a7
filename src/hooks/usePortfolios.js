import { useUserData } from './useUserData';

/** Returns the portfolios, oldest first, each with its `syncState`. */
export const usePortfolios = () => useUserData(state => state.portfolios);

/** Returns undefined once the portfolio is deleted or its owner signs out. */
export const usePortfolio = id =>
  useUserData(state => state.portfolios.find(portfolio => portfolio.id === id));
