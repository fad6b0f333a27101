import * as z from 'zod';
import type { Slot, Tool } from '../tool';
import { COMPARISON_SLOT } from './comparePlaces';
import { HEADLINE_SLOT } from './headline';
import { labelsIn } from './labels';
import { lookUp } from './lookUp';
import { metricKeys } from './metrics';
import { UNIT_CHOICES, unitsFor } from './units';
import type { WeatherClient } from './weatherClient';
import { buildWeatherResult } from './weatherResult';
import { createWording } from './wording';

const argumentsSchema = z.object({
  places: z.array(z.string().trim().min(1).max(100)).min(1).max(6),
  when: z.string().max(60),
  units: z.enum(UNIT_CHOICES),
});

export function createWeatherLookup(
  client: WeatherClient,
): Tool<z.infer<typeof argumentsSchema>> {
  return {
    id: 'weather.lookup',
    agent: 'weather',
    name: 'Weather lookup',
    purpose:
      'Sends a place name to the weather server, to get its current weather and forecast.',
    activity: 'Checking the weather',
    usage:
      'Weather for one place, or several compared ("Paris, Texas"). If no place is known, ask. when: English words such as now, tomorrow, next weekend, 5 days, 12 March. units: local unless told.',
    arguments: argumentsSchema,
    derivesArguments: true,

    slots: ({ places }) => [
      places.length > 1 ? COMPARISON_SLOT : HEADLINE_SLOT,
      ...metricKeys(places.length).map((key): Slot => ({
        key,
        type: 'metric',
        section: 'numbers',
      })),
      { key: 'chart', type: 'chart', section: 'data' },
      { key: 'table', type: 'table', section: 'data' },
    ],

    intent: ({ places }) => ({ outgoing: places }),

    async run({ places, when, units: choice }, step) {
      const { task, language, model } = step;
      const units = unitsFor(choice, task.locale);
      const [say, ...lookups] = await Promise.all([
        labelsIn(language, model),
        ...places.map(query => lookUp(client, { query, when, units }, step)),
      ]);
      return buildWeatherResult(
        lookups,
        createWording(say, units, language, task.locale),
      );
    },
  };
}
