import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useReportForm } from '../../hooks/reports/useReportForm';
import { useSubmitReport } from '../../hooks/reports/useSubmitReport';
import type { RootNavigation } from '../../navigation/types';
import { useConnectivityStore } from '../../stores/connectivityStore';
import { formatCount } from '../../utils/numbers';
import { listItems } from '../../utils/reportFields';
import { getWarning, listInvalidItems } from '../../utils/reportValidation';
import { Button } from '../controls/Button';
import { Banner } from '../display/Banner';
import { BottomBar } from '../layout/BottomBar';
import { ScrollBody } from '../layout/ScrollBody';
import { ErrorBanner } from '../states/ErrorBanner';
import { ReviewCard } from './ReviewCard';
import { SignatureCard } from './SignatureCard';
import { StepTitle } from './StepTitle';

export function ReviewStep(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const form = useReportForm((state) => state);
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const submission = useSubmitReport((reportId) => navigation.popTo('ReportDetail', { reportId }));
  const invalidItems = listInvalidItems(form.template, form.fields);
  const unusualItems = listItems(form.template).filter((item) => getWarning(item, form));
  const [firstInvalidItem] = invalidItems;

  return (
    <>
      <ScrollBody>
        <StepTitle title="Review" detail={form.device.companyName} />
        {isOffline && (
          <Banner
            icon="cloud-offline"
            tone="inverse"
            title="You're offline"
            message="You can still submit. The report is sent when the connection returns."
          />
        )}
        <ReviewCard
          icon="alert-circle"
          tone="error"
          title={`${formatCount(invalidItems.length, 'answer')} to fix`}
          subtitle="Tap one to go to it"
          items={invalidItems}
        />
        <ReviewCard
          icon="warning"
          tone="warning"
          title={formatCount(unusualItems.length, 'unusual value')}
          subtitle="Worth a check. You can still submit."
          items={unusualItems}
        />
        {!firstInvalidItem && <SignatureCard />}
        {form.template.sections.map(({ title, items }) => (
          <ReviewCard key={title} title={title} items={items} />
        ))}
      </ScrollBody>
      <BottomBar>
        <ErrorBanner error={submission.error} />
        {firstInvalidItem ? (
          <Button
            label={`Fix ${formatCount(invalidItems.length, 'answer')}`}
            trailingIcon="arrow-forward"
            onPress={() => form.openItem(firstInvalidItem.key)}
          />
        ) : (
          <Button
            label="Submit report"
            icon="checkmark"
            isBusy={submission.isPending || submission.isSuccess}
            onPress={submission.mutate}
          />
        )}
      </BottomBar>
    </>
  );
}
