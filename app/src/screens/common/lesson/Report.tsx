import type { Booking } from '@chalkhour/contract';
import { Banner, Field, FormSheet, type Closable } from '@/components';
import { useRouteForm } from '@/store/useRouteForm';

export function ReportSheet({ id, onClose }: Closable & { id: string }) {
  const form = useRouteForm('reportProblem', { id, text: '' }, { done: 'Report sent', onDone: onClose });
  return (
    <FormSheet
      title="Report a problem"
      detail="The agency reads every report and can refund the lesson. You’ll hear the outcome in your inbox."
      confirm="Send report"
      form={form}
      onClose={onClose}
    >
      <Field control={form.control} name="text" label="What went wrong?" lines={4} />
    </FormSheet>
  );
}

const outcomes = {
  open: { tone: 'blue', text: 'A problem was reported. The agency is looking into it.' },
  refunded: { tone: 'green', text: 'The agency refunded this lesson.' },
  declined: { tone: 'plain', text: 'The agency looked into the report, and the charge stands.' },
} as const;

export function ReportOutcome({ lesson: { report } }: { lesson: Booking }) {
  if (!report) return null;
  const { tone, text } = outcomes[report.status];
  return <Banner tone={tone} text={report.outcome ? `${text} “${report.outcome}”` : text} />;
}
