import { useUserData } from './useUserData';

/** @returns {{name: string, agency: string, registrationNumber: string, phone: string}|null} */
export const usePreparedBy = () => useUserData(state => state.preparedBy);
