import { SAMPLE_PLAN } from '@/dev/samples/samplePlan';
import { createSheetPdf } from '@/src/plans/sheet/createSheetPdf';

it.each([
  ['../M/Y Heron #2?', 'Topside-plan-M-Y-Heron-2.pdf'],
  ['青の洞窟', 'Topside-plan-青の洞窟.pdf'],
  ['***', 'Topside-plan.pdf'],
])('names the file of plan %j %s', (name, expectedFileName) => {
  expect(createSheetPdf({ ...SAMPLE_PLAN, name }).fileName).toBe(expectedFileName);
});
