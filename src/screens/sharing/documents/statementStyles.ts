import { Markup } from './markup';

// Paper has no dark mode, and printers can drop backgrounds, so no text depends on a fill.
export const STATEMENT_STYLES = new Markup(`
  @page {
    margin: 16mm;
    @bottom-center { content: counter(page) "/" counter(pages); font: 8pt sans-serif; color: #3f4946; }
  }
  body {
    margin: 0;
    font: 10pt/1.45 -apple-system, system-ui, sans-serif;
    color: #161d1b;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
  }
  h1, h2, p { margin: 0; }
  h1 { font-size: 22pt; line-height: 1.2; color: #00695e; }
  h2, thead th { font-size: 8.5pt; font-weight: 600; color: #3f4946; }
  p + h2 { margin-top: 6pt; }
  header, .columns { display: flex; align-items: flex-start; }
  header { align-items: baseline; padding-bottom: 14pt; border-bottom: 2pt solid #00695e; }
  header > *, .columns > * { flex: 1; }
  header > * + *, .columns > * + * { margin-inline-start: 18pt; }
  header > * + * { text-align: end; }
  .columns { margin: 18pt 0; }
  .name { font-size: 13pt; font-weight: 600; }
  .muted { color: #3f4946; }
  .details { font-size: 8.5pt; color: #3f4946; }
  .balance { flex: none; padding: 10pt 14pt; border-radius: 6pt; background: #e7f3f0; text-align: end; }
  .balance p { font-size: 18pt; font-weight: 700; }
  table { width: 100%; border-spacing: 0; }
  tr, footer { break-inside: avoid; page-break-inside: avoid; }
  th, td { padding: 5pt 6pt; text-align: start; vertical-align: baseline; border-bottom: 0.5pt solid #cbd5d1; }
  tr > :first-child { padding-inline-start: 0; white-space: nowrap; }
  tr > :last-child { padding-inline-end: 0; }
  thead th { border-bottom: 1pt solid #161d1b; white-space: nowrap; }
  .description { width: 100%; min-width: 80pt; }
  .amount { padding-inline-start: 14pt; text-align: end; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .totals th { font-weight: inherit; }
  .totals tr:last-child > * { font-size: 12pt; font-weight: 700; border-bottom: 2pt solid #00695e; }
`);
