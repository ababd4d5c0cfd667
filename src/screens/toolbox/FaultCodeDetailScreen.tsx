import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { MessageState } from '../../components/states/MessageState';
import { ResourceContent } from '../../components/states/ResourceContent';
import { FaultAdvice } from '../../components/toolbox/FaultAdvice';
import { useFaultCode } from '../../hooks/toolbox/useFaults';
import type { ScreenProps } from '../../navigation/types';
import type { FaultCode } from '../../types/api';

function listNonBlankLines(text: string): string[] {
  return text.match(/\S.*/g) ?? [];
}

export function FaultCodeDetailScreen({
  navigation,
  route,
}: ScreenProps<'FaultCodeDetail'>): ReactElement {
  const resource = useFaultCode(route.params.code);
  const code = resource.data?.code ?? route.params.code;

  function renderFaultCode(faultCode: FaultCode | null): ReactElement {
    if (faultCode) {
      return (
        <FaultAdvice
          causes={listNonBlankLines(faultCode.cause)}
          stepsTitle="Remedy"
          steps={listNonBlankLines(faultCode.remedy)}
          onRefresh={resource.refetch}
        />
      );
    }
    return (
      <MessageState
        icon="help-circle-outline"
        tone="neutral"
        title="Unknown fault code"
        message={`${code} isn't in the list. Look in the machine's manual, or ask your administrator to add it.`}
        onRefresh={resource.refetch}
        actions={
          <>
            <Button
              label="Open manuals"
              icon="book"
              onPress={() => navigation.navigate('ManualList')}
            />
            <Button
              label="Search all codes"
              icon="search"
              variant="secondary"
              onPress={() => navigation.popTo('FaultCodeList')}
            />
          </>
        }
      />
    );
  }

  return (
    <Screen statusBarStyle="light">
      <GradientHeader
        title={resource.data?.title ?? code}
        subtitle={resource.data ? `Fault code ${code}` : 'Fault code'}
        staleSince={resource.staleSince}
      />
      <ResourceContent resource={resource}>{renderFaultCode}</ResourceContent>
    </Screen>
  );
}
