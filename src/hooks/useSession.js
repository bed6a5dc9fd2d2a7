import { useUserData } from './useUserData';

/** @returns {{user: {id: string, email: string}|null}} */
export const useSession = () => useUserData(state => state.session);
