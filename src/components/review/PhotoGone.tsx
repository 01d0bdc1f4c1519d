import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import type { Navigation } from '@/types/navigation.types';

/** Takes the place of a screen whose photo has left it, and leads to the list that the photo was in. */
export function PhotoGone({
  visitId,
  list = 'Review',
}: {
  visitId: string;
  list?: 'Review' | 'Removed';
}): ReactNode {
  const navigation = useNavigation<Navigation>();
  useFocusEffect(useCallback(() => navigation.popTo(list, { visitId }), [navigation, list, visitId]));
  return null;
}
