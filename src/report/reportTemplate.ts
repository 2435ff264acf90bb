// The Mustache template of the incident report. Double braces escape the user's text.
import { lightPalette as palette } from '@/src/ui/tokens';

import { NOT_RECORDED } from './facts';

export const REPORT_MARGIN_PT = 36;

export const UNREADABLE_DIVES_HTML = '<p>Any attached dives could not be read from the phone.</p>';

const STYLES = `
@page { size: A4; margin: ${REPORT_MARGIN_PT}pt; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${palette.text}; font: 10pt/1.3 Inter, -apple-system, Roboto, 'Noto Sans', sans-serif; overflow-wrap: anywhere; }
@media screen { body { max-width: 523pt; margin: ${REPORT_MARGIN_PT}pt auto; } }
header { padding-bottom: 8pt; border-bottom: 2pt solid ${palette.hotline.fill}; }
h1 { margin: 2pt 0; font-size: 2em; line-height: 1.15; }
h2, .eyebrow { color: ${palette.hotline.text}; font-size: 9pt; font-weight: 700; letter-spacing: 0.04em; text-transform: uppercase; }
h2 { margin: 1.6em 0 3pt; break-after: avoid; }
p { margin: 0; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 0.3em 6pt 0.3em 0; border-top: 0.5pt solid ${palette.controlBorder}; text-align: left; vertical-align: top; }
th { color: ${palette.secondaryText}; font-weight: 400; }
tr { break-inside: avoid; }
.summary { font-size: 11pt; }
.summary th, .plan th { width: 25%; }
.summary td { font-weight: 700; }
.summary bdi { display: block; text-align: left; }
.dense { font-size: 8.5pt; line-height: 1.22; }
.dense th, .dense td { padding-top: 1.5pt; padding-bottom: 1.5pt; }
.dense th { width: 18%; }
.dense h2 { margin-top: 0.8em; }
.dense td bdi { display: inline; }
.dense td bdi + bdi::before { content: ' • '; }
.alert { color: ${palette.emergency.text}; font-weight: 700; }
.muted { color: ${palette.secondaryText}; font-weight: 400; }
.disclaimer { margin-top: 1.4em; font-size: 8pt; }
.details { break-before: page; }
.time { width: 66pt; font-variant-numeric: tabular-nums; }
.title { width: 130pt; }
.text { white-space: pre-wrap; }
.dives table { margin-bottom: 4pt; table-layout: auto; font-size: 9pt; overflow-wrap: normal; }
.date { padding-left: 4pt; background: ${palette.primary.tint}; color: ${palette.text}; font-weight: 700; }
`;

export const REPORT_TEMPLATE = `<!DOCTYPE html>
<html lang="en-GB">
<head><meta charset="utf-8"><title>Incident report: {{casualtyName}}</title><style>${STYLES}</style></head>
<body>
<section class="summary{{#isDense}} dense{{/isDense}}">
  <header>
    <p class="eyebrow">Topside incident report</p>
    <h1><bdi>{{casualtyName}}</bdi></h1>
    <p>Started {{startTime}}. {{status}} <strong>All times are {{utcOffset}}.</strong>{{#hasDives}} Dive profiles follow this page.{{/hasDives}}</p>
  </header>
  {{#factGroups}}
  <h2>{{title}}</h2>
  <table>
    {{#facts}}
    <tr><th>{{label}}</th><td{{#isAlert}} class="alert"{{/isAlert}}>{{#lines}}<bdi>{{.}}</bdi>{{/lines}}
      {{^lines}}<span class="muted">${NOT_RECORDED}</span>{{/lines}}
      {{#isAbridged}}<span class="muted">Shortened; in full in the timeline.</span>{{/isAbridged}}</td></tr>
    {{/facts}}
  </table>
  {{/factGroups}}
  <p class="disclaimer muted">Entered by people at the scene. Times are from the phone's clock, and show when an entry was made.
    "${NOT_RECORDED}" does not mean that it did not happen. {{disclaimer}}</p>
</section>
<section{{#hasDetailPages}} class="details"{{/hasDetailPages}}>
  {{#neuroResults.length}}
  <h2>Neuro exam results</h2>
  <table>
    <thead><tr><th class="time">Time</th><th class="title">Check</th><th class="time">Result</th><th>Note</th></tr></thead>
    {{#neuroResults}}
    <tr{{#isAbnormal}} class="alert"{{/isAbnormal}}><td>{{time}}</td><td>{{title}}</td><td>{{result}}</td><td class="text" dir="auto">{{note}}</td></tr>
    {{/neuroResults}}
  </table>
  {{/neuroResults.length}}
  {{#diveSectionHtml}}<h2>The casualty's dives</h2><div class="dives">{{{diveSectionHtml}}}</div>{{/diveSectionHtml}}
  <h2>Timeline</h2>
  {{^events}}<p class="muted">No entries were recorded.</p>{{/events}}
  {{#events.length}}
  <table>
    <thead><tr><th class="time">Time</th><th class="title">Entry</th><th>Detail</th></tr></thead>
    {{#events}}
    {{#newDate}}<tr><th class="date" colspan="3">{{newDate}}, {{utcOffset}}</th></tr>{{/newDate}}
    <tr><td>{{time}}</td><td><strong>{{title}}</strong></td><td class="text" dir="auto">{{detail}}</td></tr>
    {{/events}}
  </table>
  {{/events.length}}
  {{#planFacts.length}}
  <h2>Action plan in use</h2>
  <table class="plan">{{#planFacts}}<tr><th>{{label}}</th><td class="text" dir="auto">{{lines}}</td></tr>{{/planFacts}}</table>
  {{/planFacts.length}}
</section>
</body>
</html>`;
