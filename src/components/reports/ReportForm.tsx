import type { ReactElement } from 'react';
import { useReportForm } from '../../hooks/reports/useReportForm';
import { useReportPrefill } from '../../hooks/reports/useReportPrefill';
import { useStepBackButton } from '../../hooks/reports/useStepBackButton';
import { Screen } from '../layout/Screen';
import { ReportFormHeader } from './ReportFormHeader';
import { ReviewStep } from './ReviewStep';
import { SectionStep } from './SectionStep';

export function ReportForm(): ReactElement {
  const stepIndex = useReportForm((state) => state.stepIndex);
  const section = useReportForm((state) => state.template.sections[state.stepIndex]);
  useReportPrefill();
  useStepBackButton();

  return (
    <Screen>
      <ReportFormHeader />
      {section ? (
        <SectionStep key={stepIndex} section={section} stepIndex={stepIndex} />
      ) : (
        <ReviewStep />
      )}
    </Screen>
  );
}
