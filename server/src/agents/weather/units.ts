export const UNIT_CHOICES = ['local', 'celsius', 'fahrenheit'] as const;
type UnitChoice = (typeof UNIT_CHOICES)[number];

export interface Units {
  temperature: '°C' | '°F';
  wind: 'km/h' | 'mph';
  precipitation: 'mm' | 'in';
}

const FAHRENHEIT_REGIONS = 'US AS BS BZ FM GU KY LR MH MP PR PW VI'.split(' ');

export function unitsFor(choice: UnitChoice, locale: string): Units {
  const { region = '' } = new Intl.Locale(locale);
  const fahrenheit =
    choice === 'local'
      ? FAHRENHEIT_REGIONS.includes(region)
      : choice === 'fahrenheit';
  if (fahrenheit) {
    return { temperature: '°F', wind: 'mph', precipitation: 'in' };
  }
  const wind = region === 'GB' ? 'mph' : 'km/h';
  return { temperature: '°C', wind, precipitation: 'mm' };
}
