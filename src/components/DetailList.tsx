import type { Detail } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

function groupValuesByLabel(details: Detail[]): [string, string[]][] {
  const groups = new Map<string, string[]>();
  for (const { label, value } of details) {
    groups.set(label, [...(groups.get(label) ?? []), value]);
  }
  return [...groups];
}

/** Labelled, selectable values for a sheet. Details with the same label are grouped. */
export function DetailList({ details }: { details: Detail[] }): ReactElement[] {
  return groupValuesByLabel(details).map(([label, values]) => (
    <View key={label} style={styles.group}>
      <Text variant="caption" color="quiet">
        {label}
      </Text>
      {values.map((value, index) => (
        <Text key={index} selectable variant="callout">
          {value}
        </Text>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({ group: { gap: 3 } });
