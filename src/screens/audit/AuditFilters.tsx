import {
  agentSchema,
  auditOutcomeSchema,
  type AuditFilter,
} from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { agents } from '../../components';
import { useServices } from '../../services';
import { makeStyles } from '../../theme';
import { DateRangeFilter } from './DateRangeFilter';
import { OptionFilter } from './OptionFilter';
import { OUTCOMES } from './outcomes';

const AGENT_OPTIONS = agentSchema.options.map(value => ({
  value,
  label: agents[value].label,
}));
const OUTCOME_OPTIONS = auditOutcomeSchema.options.map(value => ({
  value,
  label: OUTCOMES[value].label,
}));

interface AuditFiltersProps {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}

export function AuditFilters({
  filter,
  onChange,
}: AuditFiltersProps): ReactElement {
  const styles = useStyles();
  const tools = useStore(useServices().permissions.store, ({ items }) => items);
  return (
    <View style={styles.filters}>
      <OptionFilter
        name="Agent"
        options={AGENT_OPTIONS}
        value={filter.agent}
        onChange={agent => onChange({ ...filter, agent })}
      />
      <OptionFilter
        name="Tool"
        options={tools.map(({ tool, name }) => ({ value: tool, label: name }))}
        value={filter.tool}
        onChange={tool => onChange({ ...filter, tool })}
      />
      <OptionFilter
        name="Outcome"
        options={OUTCOME_OPTIONS}
        value={filter.outcome}
        onChange={outcome => onChange({ ...filter, outcome })}
      />
      <DateRangeFilter
        value={filter}
        onChange={range => onChange({ ...filter, ...range })}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
