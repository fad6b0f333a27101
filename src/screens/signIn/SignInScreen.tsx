import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { BrandMark, Text } from '../../components';
import { KeyboardAvoidingView } from '../../components/keyboard';
import { useServices } from '../../services';
import { makeStyles } from '../../theme';
import { ServerForm } from './ServerForm';
import { ServerLine } from './ServerLine';
import { SignInButton } from './SignInButton';

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const { session, platform } = useServices();
  const serverUrl = useStore(session, state => state.serverUrl);
  const [changing, setChanging] = useState(false);
  // The web app can talk only to the server that it came from.
  const onChange = platform.defaultServerUrl
    ? undefined
    : () => setChanging(true);
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.column}
        >
          <View style={styles.brand}>
            <BrandMark size={72} />
            <Text heading={1} variant="display">
              Binnacle
            </Text>
            <Text color="secondary" align="center">
              Your own assistant. It uses only the tools you allow, and shows
              its evidence.
            </Text>
          </View>
          {serverUrl && !changing ? (
            <>
              <SignInButton />
              <ServerLine serverUrl={serverUrl} onChange={onChange} />
            </>
          ) : (
            <ServerForm onClose={() => setChanging(false)} />
          )}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 400,
    gap: space.md,
    padding: space.xl,
  },
  brand: { alignItems: 'center', gap: space.md, marginBottom: space.xl },
}));
