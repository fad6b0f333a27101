import type { AuditEntry } from '@binnacle/protocol';
import type { ColorName } from '../../theme';

export const OUTCOMES: Record<
  AuditEntry['outcome'],
  { label: string; color: ColorName }
> = {
  allowed: { label: 'Allowed', color: 'success' },
  denied: { label: 'Denied', color: 'danger' },
  confirmed: { label: 'Confirmed', color: 'success' },
  rejected: { label: 'Rejected', color: 'danger' },
  error: { label: 'Error', color: 'danger' },
};
