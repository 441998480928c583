import { randomLcg } from 'd3-random';

import { addCalendarDays, type CalendarDate } from '@/domain/dates';
import { formatOrderNumber } from '@/domain/numbering';
import type { OrderStatus, PurchaseOrder } from '@/domain/order';
import { createDefaultSettings } from '@/domain/settings';

import type { Catalog } from './cafeCatalog';
import type { DataSet } from './DataSet';
import { createSampleContact, createSampleOrder, SAMPLE_BUSINESS, type SampleLine } from './sampleRecords';

const DAY_COUNT = 5 * 365;
const VENDOR_COUNT = 60;
const ITEMS_PER_VENDOR = 80;

const MATERIALS = ['Oak', 'Steel', 'Brass', 'Nylon', 'Cedar', 'Copper', 'Rubber', 'Granite', 'Acrylic', 'Zinc'];
const PRODUCTS = ['board', 'hinge', 'bracket', 'washer', 'pipe', 'panel', 'anchor', 'sealing strip', 'tile', 'rail'];
const FINISHES = ['', ', matte', ', weatherproof', ', pre-drilled and packed in returnable crates for site delivery'];
const UNITS = ['pcs', 'kg', 'm', 'box'];
const PAST_STATUSES: OrderStatus[] = ['delayed', 'canceled', ...Array<OrderStatus>(18).fill('completed')];

interface GeneratorOptions {
  orderCount: number;
  lineCount: number;
  today: CalendarDate;
  seed?: number;
}

/** Generates five years of orders up to `today`. Quantities and rates vary from line to line. */
export function generateDataSet({ orderCount, lineCount, today, seed = 1 }: GeneratorOptions): DataSet {
  const getRandomNumber = randomLcg(seed);
  const pickInteger = (limit: number): number => Math.floor(getRandomNumber() * limit);
  const generateId = (): string => Array.from({ length: 4 }, () => pickInteger(2 ** 32).toString(16)).join('-');

  function pickElement<Element>(elements: Element[]): Element {
    const element = elements[pickInteger(elements.length)];
    if (element === undefined) {
      throw new Error('Cannot pick an element: elements is empty');
    }
    return element;
  }

  function generateCatalog(vendorIndex: number): Required<Catalog> {
    const name = `${pickElement(MATERIALS)} Supply ${vendorIndex + 1}`;
    return {
      vendor: createSampleContact({
        id: `vendor-${vendorIndex + 1}`,
        name,
        email: `sales@vendor${vendorIndex + 1}.example`,
      }),
      currency: pickElement(['USD', 'USD', 'USD', 'EUR', 'GBP']),
      lines: Array.from({ length: ITEMS_PER_VENDOR }, (): SampleLine => {
        const description = `${pickElement(MATERIALS)} ${pickElement(PRODUCTS)} ${4 + pickInteger(400)} mm${pickElement(FINISHES)}`;
        return [description, '1', pickElement(UNITS), String(1 + pickInteger(200)), pickElement(['0', '7', '19'])];
      }),
    };
  }

  function varyLine([description, , unit, rate, taxPercent]: SampleLine): SampleLine {
    return [
      description,
      String(1 + pickInteger(120)),
      unit,
      String((Number(rate) * 100 + pickInteger(100)) / 100),
      taxPercent,
    ];
  }

  const catalogs = Array.from({ length: VENDOR_COUNT }, (_value, index) => generateCatalog(index));

  function* generateOrders(): Generator<PurchaseOrder> {
    for (let sequenceNumber = 1; sequenceNumber <= orderCount; sequenceNumber += 1) {
      const { vendor, currency, lines } = pickElement(catalogs);
      const orderDate = addCalendarDays(today, -Math.floor(DAY_COUNT * (1 - sequenceNumber / orderCount)));
      const expectedDate = addCalendarDays(orderDate, 14);

      yield createSampleOrder({
        id: generateId(),
        number: formatOrderNumber('PO-', sequenceNumber),
        orderDate,
        expectedDate,
        status: expectedDate >= today ? 'pending' : pickElement(PAST_STATUSES),
        statusDate: addCalendarDays(orderDate, pickInteger(18)),
        vendor,
        currency,
        lines: Array.from({ length: lineCount }, () => varyLine(pickElement(lines))),
      });
    }
  }

  return {
    business: SAMPLE_BUSINESS,
    settings: { ...createDefaultSettings(SAMPLE_BUSINESS.id, 'a4'), nextNumber: orderCount + 1 },
    contacts: catalogs.map((catalog) => catalog.vendor),
    orders: generateOrders(),
  };
}
