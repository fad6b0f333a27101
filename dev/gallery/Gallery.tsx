import type { CardAction } from '@binnacle/protocol';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  Button,
  Segmented,
  showToast,
  Text,
  ToastHost,
} from '../../src/components';
import { Dashboard } from '../../src/dashboard/Dashboard';
import { useColumnStyle } from '../../src/hooks/useColumnStyle';
import { makeStyles, ThemeProvider } from '../../src/theme';
import { webPlatform } from '../../web/platform';
import { samples } from './samples';

const SETS = [
  ...(Object.keys(samples) as (keyof typeof samples)[]),
  'Arriving',
] as const;

/** A choice that lives in the address, and the control that changes it. */
function useChoice<Value extends string>(
  name: string,
  values: readonly Value[],
  usual: Value,
): [Value, ReactElement] {
  const url = new URL(location.href);
  const [value, setValue] = useState(
    values.find(one => one === url.searchParams.get(name)) ?? usual,
  );
  function change(next: Value): void {
    url.searchParams.set(name, next);
    history.replaceState(null, '', url);
    setValue(next);
  }
  const options = values.map(one => ({ value: one, label: one }));
  return [
    value,
    <Segmented
      label={name}
      options={options}
      value={value}
      onChange={change}
    />,
  ];
}

function showAction({ kind }: CardAction): void {
  showToast(`Action: ${kind}`);
}

/** The sample answer, filled in from its last component to its first. */
function Arriving(): ReactElement {
  const all = samples.Answer;
  const [awaited, setAwaited] = useState(all.length);
  return (
    <>
      <Button
        label={awaited > 0 ? 'Deliver the next component' : 'Start again'}
        onPress={() => setAwaited(awaited > 0 ? awaited - 1 : all.length)}
      />
      <Dashboard
        components={all.slice(awaited)}
        placeholders={all}
        onAction={showAction}
      />
    </>
  );
}

function Canvas({
  controls,
  children,
}: {
  controls: ReactElement[];
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const columnStyle = useColumnStyle('dashboard');
  return (
    <ScrollView
      role="main"
      style={styles.canvas}
      contentContainerStyle={[columnStyle, styles.page]}
    >
      <Text heading={1} variant="title">
        Component gallery
      </Text>
      <View style={styles.controls}>
        {controls.map((control, index) => (
          <View key={index} style={styles.control}>
            {control}
          </View>
        ))}
      </View>
      {children}
    </ScrollView>
  );
}

export function Gallery(): ReactElement {
  const [set, setControl] = useChoice('set', SETS, 'Answer');
  const [look, lookControl] = useChoice('look', ['Light', 'Dark'], 'Light');
  const [text, textControl] = useChoice('text', ['100%', '200%'], '100%');
  const scheme = look === 'Dark' ? 'dark' : 'light';
  useEffect(() => webPlatform.setAppearance(scheme), [scheme]);
  return (
    <ThemeProvider scheme={scheme} textScale={parseFloat(text) / 100}>
      <Canvas controls={[lookControl, textControl]}>
        {setControl}
        {set === 'Arriving' ? (
          <Arriving />
        ) : (
          <Dashboard components={samples[set]} onAction={showAction} />
        )}
      </Canvas>
      <ToastHost />
    </ThemeProvider>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  canvas: { backgroundColor: colors.canvas },
  page: { gap: space.md, paddingVertical: space.screen },
  controls: { flexDirection: 'row', gap: space.md },
  control: { flex: 1 },
}));
