import type { Repositories } from '@/database/Database';
import { formatOrderNumber } from '@/domain/numbering';

interface AvailableNumber {
  orderNumber: string;
  sequenceNumber: number;
}

/** Finds the first number from the counter on that no order uses. It does not advance the counter. */
export async function findAvailableNumber(
  { orders, settings }: Repositories,
  businessId: string,
): Promise<AvailableNumber> {
  const { numberPrefix, nextNumber } = await settings.getByBusinessId(businessId);

  let sequenceNumber = nextNumber;
  while (await orders.findIdByNumber(businessId, formatOrderNumber(numberPrefix, sequenceNumber))) {
    sequenceNumber += 1;
  }
  return { orderNumber: formatOrderNumber(numberPrefix, sequenceNumber), sequenceNumber };
}

/** Moves the counter past the available number. Call it before the new order is stored. */
export async function advanceCounter(repositories: Repositories, businessId: string): Promise<void> {
  const { sequenceNumber } = await findAvailableNumber(repositories, businessId);
  const settings = await repositories.settings.getByBusinessId(businessId);

  await repositories.settings.save({ ...settings, nextNumber: sequenceNumber + 1 });
}
