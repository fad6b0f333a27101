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
import { createSearchClient } from './research/searchClient';
import { createSummariseDocument } from './summarise/summariseDocument';
import { createSummarisePage } from './summarise/summarisePage';
import type { Tool } from './tool';
import { createWeatherClient } from './weather/weatherClient';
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
  const search = createSearchClient({
    url: settings.SEARCH_URL,
    apiKey: settings.SEARCH_API_KEY,
  });
  const weather = createWeatherClient({
    forecastUrl: settings.WEATHER_URL,
    geocoderUrl: settings.GEOCODER_URL,
    apiKey: settings.WEATHER_API_KEY,
  });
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
