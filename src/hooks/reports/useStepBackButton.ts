import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useReportFormStore } from './useReportForm';

/** Makes Android's back button return to the previous page of the form before it leaves the form. */
export function useStepBackButton(): void {
  const store = useReportFormStore();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;

      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const { stepIndex, targetKey, template, openStep } = store.getState();
        const previousIndex = targetKey === null ? stepIndex - 1 : template.sections.length;
        if (previousIndex >= 0) openStep(previousIndex);
        return previousIndex >= 0;
      });
      return () => subscription.remove();
    }, [store]),
  );
}
