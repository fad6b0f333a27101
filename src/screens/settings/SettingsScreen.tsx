import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Group, Row, Screen, Segmented, type Segment } from '../../components';
import { pages, type PlainPageName } from '../../navigation/routes';
import type { AppearanceChoice } from '../../platform/platform';
import { usePreferences } from '../../stores/preferences';
import { makeStyles } from '../../theme';
import { DeleteDataSheet } from '../account/DeleteDataSheet';
import { OfflineBanner } from '../OfflineBanner';
import { AccountGroup } from './AccountGroup';
import { ServerGroup } from './ServerGroup';
import { SignOutSheet } from './SignOutSheet';

const APPEARANCES: Segment<AppearanceChoice>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { appearance, choose } = usePreferences();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteData'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <Screen title="Settings" scroll>
      <OfflineBanner />
      <AccountGroup />
      <Group title="Privacy and control">
        {pages.map(
          ({ name, settingsRow }) =>
            settingsRow && (
              <Row
                key={name}
                {...settingsRow}
                chevron
                onPress={() => navigation.navigate(name as PlainPageName)}
              />
            ),
        )}
      </Group>
      <Group title="Appearance">
        <View style={styles.control}>
          <Segmented
            label="Appearance"
            options={APPEARANCES}
            value={appearance}
            onChange={choice => choose({ appearance: choice })}
          />
        </View>
      </Group>
      <ServerGroup />
      <Group>
        <Row
          icon="log-out-outline"
          title="Sign out"
          onPress={() => setOpenSheet('signOut')}
        />
        <Row
          danger
          icon="trash-outline"
          title="Delete my data"
          onPress={() => setOpenSheet('deleteData')}
        />
      </Group>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteData' && <DeleteDataSheet onClose={closeSheet} />}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  control: { padding: space.card },
}));
