import { useAndroidBackButton } from '../useAndroidBackButton';
import { useReportFormStore } from './useReportForm';

/** Makes Android's back button return to the previous page of the form before it leaves the form. */
export function useStepBackButton(): void {
  const store = useReportFormStore();

  useAndroidBackButton(() => {
    const { stepIndex, targetKey, template, openStep } = store.getState();
    const previousIndex = targetKey === null ? stepIndex - 1 : template.sections.length;
    if (previousIndex >= 0) openStep(previousIndex);
    return previousIndex >= 0;
  });
}
