import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { selectActiveSheet, useSession } from '@/stores/workbook.store';
import type { Picture } from '@/workbook/drawing';
import { findPicture } from '@/workbook/pictures';

/** The picture that the route's `pictureId` names. The route closes once it no longer exists. */
export const useRoutePicture = (): Picture | undefined => {
  const { pictureId } = useLocalSearchParams<{ pictureId: string }>();
  const picture = useSession((session) => findPicture(selectActiveSheet(session), pictureId));
  useEffect(() => {
    if (!picture) router.dismissTo('/workbook');
  }, [picture]);
  return picture;
};
