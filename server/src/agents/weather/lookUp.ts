import { getZonedDateTime } from '@binnacle/protocol';
import { Problem } from '../../problem';
import type { StepContext } from '../tool';
import { findPlace } from './findPlace';
import { outlookFor, type Outlook } from './outlook';
import { present, readPeriod, wholeDays, type Period } from './period';
import { translateDateWords } from './translateDateWords';
import type { Units } from './units';
import type { Place, WeatherClient } from './weatherClient';

interface Request {
  /** The place, as the user named it. */
  query: string;
  when: string;
  units: Units;
}

export interface Lookup extends Request {
  found?: {
    place: Place;
    /** Missing when the words weren't understood. */
    asked?: Period;
    covered: Period;
    outlook?: Outlook;
  };
}

export async function lookUp(
  client: WeatherClient,
  request: Request,
  { task, language, signal }: StepContext,
): Promise<Lookup> {
  const place = await findPlace(request.query, task.timezone, name =>
    client.places(name, language, signal),
  );
  if (!place) {
    return request;
  }
  const forecast = await client.forecast(place, request.units, signal);
  const [firstDay, lastDay] = [forecast.days[0], forecast.days.at(-1)];
  if (!firstDay || !lastDay) {
    throw new Problem(
      'weather_empty',
      `The weather server has no forecast for ${place.name}. Whoever runs it should check that its data is being synced.`,
      502,
    );
  }
  // "Tomorrow" is the place's tomorrow, which may not be the user's.
  const now = getZonedDateTime(task.askedAt, forecast.timezone);
  const asked = readPeriod(translateDateWords(request.when, language), now);
  const covered = wholeDays(firstDay.at, lastDay.at);
  const outlook = outlookFor(place, forecast, asked ?? present(now));
  return { ...request, found: { place, asked, covered, outlook } };
}
