// Writes the A4 print HTML of one order, for work on the templates.
import { readFileSync, writeFileSync } from 'node:fs';
import { z } from 'zod';

import { COFFEE_CATALOG, RIVERSIDE_RECIPIENT } from '@/dev/sampleData/cafeCatalog';
import { renderSampleHtml } from '@/dev/sampleData/renderSampleHtml';
import { SAMPLE_NOTES, SAMPLE_TERMS } from '@/dev/sampleData/sampleRecords';
import { TEMPLATE_IDS } from '@/domain/settings';

const USAGE = `Usage: npm run render:order -- INPUT_JSON OUTPUT_HTML [${TEMPLATE_IDS.join('|')}]`;

const argumentsSchema = z.object({
  inputPath: z.string(),
  outputPath: z.string(),
  templateId: z.enum(TEMPLATE_IDS).default('classic'),
});
const decimalSchema = z.string().regex(/^\d+(\.\d+)?$/, 'Expected a decimal string such as "12.5"');
const inputSchema = z.object({
  number: z.string(),
  orderDate: z.iso.date(),
  expectedDate: z.iso.date().nullable().default(null),
  vendorName: z.string(),
  currency: z.string(),
  lineItems: z.array(
    z.object({
      description: z.string(),
      quantity: decimalSchema,
      unit: z.string().nullish(),
      rate: decimalSchema,
      taxPercent: decimalSchema.default('0'),
    }),
  ),
  discountType: z.enum(['none', 'percent', 'amount']).default('none'),
  discountValue: decimalSchema.default('0'),
  shippingCost: decimalSchema.default('0'),
});

function renderOrder([inputPath, outputPath, templateId]: string[]): void {
  const options = argumentsSchema.parse({ inputPath, outputPath, templateId });
  // TextDecoder removes a byte order mark.
  const { vendorName, lineItems, ...fields } = inputSchema.parse(
    JSON.parse(new TextDecoder().decode(readFileSync(options.inputPath))),
  );

  const html = renderSampleHtml({
    ...fields,
    templateId: options.templateId,
    vendorSnapshot: { ...COFFEE_CATALOG.vendor, name: vendorName },
    recipientSnapshot: RIVERSIDE_RECIPIENT,
    lineItems: lineItems.map((lineItem, index) => ({ ...lineItem, id: String(index), unit: lineItem.unit ?? '' })),
    notes: SAMPLE_NOTES,
    terms: SAMPLE_TERMS,
    signatureUri: 'signatures/sample.png',
    attachments: [],
  });
  writeFileSync(options.outputPath, html);
}

try {
  renderOrder(process.argv.slice(2));
} catch (error) {
  console.error(`${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}\n${USAGE}`);
  process.exitCode = 1;
}
