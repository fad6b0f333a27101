import { createAttachmentReader } from '../attachments/attachmentReader';
import { createFileParser } from '../attachments/fileParser';
import type { Services } from '../context';
import { createPageReader } from '../pages/pageReader';
import { createDeviceClient } from '../workspace/deviceClient';
import { createDataAnalyse } from './data/dataAnalyse';
import { createDataForecast } from './data/dataForecast';
import { createDeviceFiles } from './device/deviceFiles';
import { createJournalRead } from './journal/journalRead';
import { journalWrite } from './journal/journalWrite';
import { createFilesExtend } from './files/filesExtend';
import { createFilesRead } from './files/filesRead';
import { createResearchWeb } from './research/researchWeb';
import { createServiceClients } from './serviceClients';
import { createSummariseDocument } from './summarise/summariseDocument';
import { createSummarisePage } from './summarise/summarisePage';
import type { Tool } from './tool';
import { createWeatherLookup } from './weather/weatherLookup';

/** Each agent is handed its own client, and never the settings or another's credential. */
export function createTools({
  settings,
  isolation,
  db,
  clock,
}: Services): Tool[] {
  const attachments = createAttachmentReader(db);
  const pages = createPageReader({ allow: settings.FETCH_ALLOW, isolation });
  const { search, weather } = createServiceClients(settings);
  return [
    createResearchWeb(search, pages),
    createSummarisePage(pages),
    createSummariseDocument(attachments),
    createWeatherLookup(weather),
    createDataAnalyse({ attachments, isolation }),
    createDataForecast({ attachments, isolation }),
    createJournalRead(db),
    journalWrite,
    createFilesRead(attachments, isolation),
    createFilesExtend(attachments, isolation),
    createDeviceFiles(createDeviceClient(db, clock), {
      parseFile: createFileParser(db, isolation),
      isolation,
    }),
  ];
}
