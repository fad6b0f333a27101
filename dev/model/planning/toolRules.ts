import { dataAnalyseRule } from './dataAnalyse';
import { dataForecastRule } from './dataForecast';
import { deviceFilesRule } from './deviceFiles';
import { journalReadRule } from './journalRead';
import { journalWriteRule } from './journalWrite';
import { filesReadRule, summariseDocumentRule } from './files';
import { researchWebRule } from './researchWeb';
import { summarisePageRule } from './summarisePage';
import type { ToolRule } from './toolRule';
import { weatherLookupRule } from './weatherLookup';

/** The first rule to want a clause gets it, so research, which takes any question, is last. */
export const toolRules: ToolRule[] = [
  deviceFilesRule,
  journalWriteRule,
  journalReadRule,
  summarisePageRule,
  dataForecastRule,
  weatherLookupRule,
  dataAnalyseRule,
  summariseDocumentRule,
  filesReadRule,
  researchWebRule,
];
