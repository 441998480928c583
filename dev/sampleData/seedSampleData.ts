import { type CalendarDate, getLocalDate } from '@/domain/dates';
import type { AppDependencies } from '@/services/AppDependencies';

import { PREVIEW_OPTIONS } from '../previewOptions';
import { createCafeData } from './createCafeData';
import { createExtremeData } from './createExtremeData';
import { type DataSet, insertDataSet } from './DataSet';
import { generateDataSet } from './generateDataSet';
import { LOGO_SVG, SIGNATURE_SVG } from './sampleImages';

const DATA_SET_FACTORIES: Record<string, (today: CalendarDate) => DataSet[]> = {
  cafe: createCafeData,
  extreme: createExtremeData,
  generated: (today) => [generateDataSet({ ...PREVIEW_OPTIONS, today })],
};

const SAMPLE_FILES = {
  'logos/sample.png': LOGO_SVG,
  'attachments/sample.png': LOGO_SVG,
  'signatures/sample.png': SIGNATURE_SVG,
};

/** Does nothing when a business already exists. */
export async function seedSampleData(
  { database, fileStore, imageProcessor, clock }: AppDependencies,
  dataSetName: string,
): Promise<void> {
  const createDataSets = DATA_SET_FACTORIES[dataSetName];
  if (!createDataSets) {
    throw new Error(
      `Unknown data set: data=${dataSetName}, expected one of ${Object.keys(DATA_SET_FACTORIES).join(', ')}`,
    );
  }

  await database.open();
  const businesses = await database.read((repositories) => repositories.businesses.list());
  if (businesses.length > 0) {
    return;
  }

  for (const [fileUri, svg] of Object.entries(SAMPLE_FILES)) {
    const pngUri = await imageProcessor.encodeImage(`data:image/svg+xml,${encodeURIComponent(svg)}`, {
      format: 'png',
      maxPixels: 600,
    });
    await fileStore.copyFile(pngUri, fileStore.getDocumentUri(fileUri));
  }
  for (const dataSet of createDataSets(getLocalDate(clock.getCurrentTime()))) {
    await database.runInTransaction((repositories) => insertDataSet(repositories, dataSet));
  }
}
