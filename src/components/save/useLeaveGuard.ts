import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { leaveWorkbook } from '@/actions/save/leaveWorkbook';

import { useServices } from '../ServicesContext';

/**
 * Routes every way of leaving the workbook through `leaveWorkbook`. The navigation itself is always
 * prevented: the workbook layout returns to Home once the session has ended.
 */
export const useLeaveGuard = (): void => {
  const services = useServices();
  const leave = async (): Promise<void> => {
    if ((await leaveWorkbook(services)) === 'save')
      router.navigate('/workbook/save?afterSave=close');
  };
  usePreventRemove(true, () => void leave());
};
