import { useQuery } from '@tanstack/react-query';
import { reportTemplateQuery } from '../../sync/reference/reportReference';
import { listItems, type ReportFields } from '../../utils/reportFields';
import { countAnswers, describeProgress } from '../../utils/reportValidation';

export function useDraftProgress(fields: ReportFields): { text: string; fraction: number } {
  const template = useQuery(reportTemplateQuery).data;
  if (!template) return { text: 'In progress', fraction: 0 };
  return {
    text: describeProgress(template, fields),
    fraction: countAnswers(template, fields) / listItems(template).length,
  };
}
