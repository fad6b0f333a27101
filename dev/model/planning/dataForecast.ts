import { parseMessageSeries } from '../../../server/src/forecast/messageSeries';
import { refineQuestion } from '../data/filteredQuestion';
import { anyWord, keywords } from '../words';
import { parseAttachedFiles } from './attachedFiles';
import type { ToolRule } from './toolRule';

const FORECAST_WORDS =
  'forecast(ed)? predict(ion)? projection ^project extrapolate comes?\\snext';
const WEATHER_WORDS = anyWord(
  'weather rain snow temperatures? today tomorrow tonight weekend',
);
const UNIT = '(?:hour|day|week|month|quarter|year|period|value)s?';
const HORIZON = new RegExp(
  `\\b(?:(?:next|coming) ((?:[\\w-]+ )?${UNIT})|((?:\\d+|two|three|four|five|six|ten|twelve)[ -](?:more )?${UNIT})(?: ahead)?|(?:to|until|through|for|by|in) (?:the )?((?:end of )?(?:(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|q\\d)\\w* )?20\\d\\d|(?:end|rest) of (?:the|this) year))\\b`,
  'i',
);
const UNTIL_MONTH =
  /\b(?:to|until|through|for) ((?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t?ember|ober)?)\b/i;

export function asksForForecast(text: string): boolean {
  return anyWord(FORECAST_WORDS).test(text);
}

function findHorizon(text: string): string {
  return (
    (HORIZON.exec(text) ?? UNTIL_MONTH.exec(text))?.slice(1).find(Boolean) ?? ''
  );
}

export const dataForecastRule: ToolRule = {
  tool: 'data.forecast',

  plan(clause, briefing) {
    const { message } = briefing;
    if (!asksForForecast(message) || WEATHER_WORDS.test(clause)) {
      return [];
    }
    const hasSeries = (text: string): boolean =>
      parseMessageSeries(text, 'en').observations.length > 1;
    if (hasSeries(message) && (asksForForecast(clause) || /\d/.test(clause))) {
      // Each line of a typed series yields this same step, and the planner drops duplicate steps.
      const horizon = findHorizon(message.replace(/\d\S* in \d{4}/g, ''));
      return [{ args: { subject: '', horizon, typed: true } }];
    }
    const subject = keywords(
      clause
        .replace(HORIZON, '')
        .replace(UNTIL_MONTH, '')
        .replace(anyWord(`${FORECAST_WORDS} them those want need`, 'g'), ''),
    );
    const hasTable = parseAttachedFiles(briefing).some(
      ({ isTable }) => isTable,
    );
    const namesPlace = /forecast (in|for|at) \p{Lu}/u.test(clause) && !hasTable;
    if (!asksForForecast(clause) || namesPlace) {
      return [];
    }
    // As in "Research sales, then forecast the next 3 years".
    const continuesRequest =
      !message.startsWith(clause) || (!subject && Boolean(briefing.previous));
    const args = { subject, horizon: findHorizon(clause), typed: false };
    return [
      {
        args,
        refersBack:
          !hasTable &&
          (continuesRequest || /\b(it|that|them|those|this)\b/i.test(clause)),
      },
    ];
  },

  followUp(fragment, earlier) {
    const horizon = findHorizon(fragment);
    return horizon
      ? { ...earlier, horizon }
      : { ...earlier, subject: refineQuestion(earlier.subject, fragment) };
  },
};
