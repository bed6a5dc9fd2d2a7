import { useUserData } from './useUserData';

/**
 * @returns {(import('../services/apiTypes').components['schemas']['Portfolio'] & {syncState: string})[]} Oldest first.
 */
export const usePortfolios = () => useUserData(state => state.portfolios);

/** Returns undefined once the portfolio is deleted or its owner signs out. */
export const usePortfolio = id =>
  useUserData(state => state.portfolios.find(portfolio => portfolio.id === id));
