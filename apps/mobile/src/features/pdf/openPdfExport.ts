// The way into the PDF export.
import { LIMITS } from '@mistake-journal/shared';
import { router } from 'expo-router';
import { showToast } from '../../lib/toast';

export function pdfRefusal(count: number): string | undefined {
  if (count <= LIMITS.pdfQuestions) return undefined;
  return `A PDF can have at most ${LIMITS.pdfQuestions} questions. You have selected ${count}.`;
}

export function openPdfExport(ids: readonly string[]): void {
  const refusal = pdfRefusal(ids.length);
  if (refusal) showToast(refusal, { isProblem: true });
  else router.push({ pathname: '/pdf', params: { ids: ids.join(',') } });
}
