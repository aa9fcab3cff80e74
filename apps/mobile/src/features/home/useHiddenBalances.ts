import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { playHaptic } from '@/ui';

const STORAGE_KEY = 'dito.areBalancesHidden';

export function useHiddenBalances() {
  // Hidden until the stored choice is read, so that a hidden balance never flashes at launch.
  const [isHidden, setIsHidden] = useState(true);

  useEffect(() => {
    void AsyncStorage.getItem(STORAGE_KEY).then((value) => setIsHidden(value === 'true'));
  }, []);

  function toggleHidden() {
    void playHaptic('selection');
    setIsHidden(!isHidden);
    void AsyncStorage.setItem(STORAGE_KEY, String(!isHidden));
  }

  return { isHidden, toggleHidden };
}
